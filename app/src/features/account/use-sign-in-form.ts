import { parsePhone } from '@travel-safety/domain/input/phone';
import { type CodeChannel, parseCode, parseEmail } from '@travel-safety/domain/input/sign-in';
import { formatDuration } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { useState } from 'react';
import type { ApiFailure } from '../../api/send-request';
import { contactMessages } from '../../i18n/contacts';
import { useLang, useMessages } from '../../i18n/language-context';
import { signInMessages } from '../../i18n/sign-in';
import { createAccountStore } from '../../state/account/account-store';
import { useAppStore } from '../../state/app-context';
import { showToast } from '../../ui/toast';

export interface SignInForm {
  channel: CodeChannel;
  addressText: string;
  codeText: string;
  /** The address that the code went to. `null` in the first step. */
  sentAddress: string | null;
  error: string | undefined;
  isBusy: boolean;
  selectChannel(channel: CodeChannel): void;
  changeAddressText(text: string): void;
  /** Submits as soon as `text` is a complete code. */
  changeCodeText(text: string): void;
  sendCode(): Promise<void>;
  submitCode(): Promise<void>;
  editAddress(): void;
}

export function useSignInForm(): SignInForm {
  const t = useMessages(signInMessages);
  const { phoneErrors } = useMessages(contactMessages);
  const lang = useLang();
  const accounts = useAppStore(createAccountStore, (state) => state);
  const [channel, setChannel] = useState<CodeChannel>('email');
  const [addressByChannel, setAddressByChannel] = useState({ email: '', sms: '' });
  const [codeText, setCodeText] = useState('');
  const [sentAddress, setSentAddress] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  function describeFailure({ code, retryAfterSeconds = 60 }: ApiFailure<string>): string {
    const messageByCode: Record<string, string> = {
      ...t.errors,
      unavailable: t.unavailable[channel],
      rate_limited: t.rateLimited(formatDuration(Math.ceil(retryAfterSeconds / 60) * MINUTE_MS, lang)),
    };
    return messageByCode[code] ?? t.unreachable;
  }

  async function runRequest(request: Promise<{ ok: true } | ApiFailure<string>>): Promise<boolean> {
    setBusy(true);
    const result = await request;
    setBusy(false);
    setError(result.ok ? undefined : describeFailure(result));
    return result.ok;
  }

  async function submitCodeText(text: string): Promise<void> {
    const code = parseCode(text);
    if (!code.ok) return setError(t.invalidCode);
    if (sentAddress && !isBusy) await runRequest(accounts.signIn(sentAddress, code.value));
  }

  return {
    channel,
    addressText: addressByChannel[channel],
    codeText,
    sentAddress,
    error,
    isBusy,
    selectChannel(selectedChannel) {
      setChannel(selectedChannel);
      setError(undefined);
    },
    changeAddressText(text) {
      setAddressByChannel({ ...addressByChannel, [channel]: text });
      setError(undefined);
    },
    changeCodeText(text) {
      setCodeText(text);
      setError(undefined);
      if (parseCode(text).ok) void submitCodeText(text);
    },
    async sendCode() {
      const address =
        channel === 'email' ? parseEmail(addressByChannel.email) : parsePhone(addressByChannel.sms);
      if (!address.ok)
        return setError(address.reason === 'invalid-email' ? t.invalidEmail : phoneErrors[address.reason]);
      if (isBusy || !(await runRequest(accounts.sendCode(address.value)))) return;
      if (sentAddress) showToast(t.resent, 'success');
      setSentAddress(address.value);
      setCodeText('');
    },
    submitCode: () => submitCodeText(codeText),
    editAddress() {
      setSentAddress(null);
      setError(undefined);
    },
  };
}
