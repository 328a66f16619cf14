import { MAX_QUESTION_LENGTH } from '@travel-safety/domain/api/assistant';
import { isEmergency } from '@travel-safety/domain/assistant/emergency';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { IconButton } from '../../ui/icon-button';
import { useMaxFontScale } from '../../ui/large-text';
import { createStyleHook, radii, sizes, spacing, typography, useTheme } from '../../ui/theme';
import { useSubmitMessage } from './use-submit-message';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  isLocked: boolean;
  hasDangerButton: boolean;
}

export const Composer = memo(function Composer({ isLocked, hasDangerButton }: ComposerProps): ReactElement {
  const t = useMessages(guardianMessages);
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const [draft, setDraft] = useState('');
  const submitMessage = useSubmitMessage();
  const answerEmergency = useAppStore(createChatStore, (chat) => chat.answerEmergency);
  const text = draft.trim();

  const hasDraft = draft !== '';
  useEffect(() => {
    if (!hasDraft) return;
    // Builds the recognition index for her script while she types, so that neither Send nor a tab change waits for it.
    const timer = setTimeout(() => isEmergency(t.inDanger));
    return () => clearTimeout(timer);
  }, [hasDraft, t]);

  async function submitDraft(): Promise<void> {
    if (text !== '' && (await submitMessage(text))) setDraft('');
  }

  return (
    <View style={styles.composer}>
      {hasDangerButton && (
        <View style={styles.aboveInput}>
          <Button
            label={t.inDanger}
            variant="danger"
            icon={OctagonAlert}
            onPress={() => answerEmergency(t.inDanger, 'general')}
          />
        </View>
      )}
      {text.length > MAX_QUESTION_LENGTH && (
        <View style={styles.aboveInput}>
          <FieldError message={t.tooLong(MAX_QUESTION_LENGTH)} />
        </View>
      )}
      <View style={styles.inputRow}>
        <View style={[styles.field, isLocked && styles.lockedField]}>
          <TextInput
            aria-label={t.inputLabel}
            aria-disabled={isLocked}
            editable={!isLocked}
            multiline
            maxFontSizeMultiplier={maxFontScale}
            enterKeyHint="send"
            submitBehavior="submit"
            placeholder={isLocked ? t.lockedPlaceholder : t.placeholder}
            placeholderTextColor={colors.textMuted}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={submitDraft}
            style={styles.input}
          />
          <IconButton
            icon={isLocked ? Lock : ArrowUp}
            label={t.send}
            color="onPrimary"
            isDisabled={isLocked || text === ''}
            onPress={submitDraft}
            style={styles.sendButton}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.rule },
  aboveInput: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  inputRow: {
    justifyContent: 'center',
    minHeight: sizes.sosClearance,
    padding: spacing.md,
    paddingRight: sizes.sosClearance,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  lockedField: { borderColor: colors.rule, backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  sendButton: { alignSelf: 'flex-end', borderRadius: radii.lg - 3, backgroundColor: colors.primary },
}));
