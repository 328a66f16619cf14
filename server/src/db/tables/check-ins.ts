import type { DeliveryStatus } from '@travel-safety/domain/check-in/delivery';
import type { DeviceStatus } from '@travel-safety/domain/check-in/position';
import type { CheckInState } from '@travel-safety/domain/check-in/state';
import type { Lang } from '@travel-safety/domain/language';
import type { Generated, Selectable } from 'kysely';

export type DeliveryKind = 'alert' | 'duress' | 'all-clear';

export interface CheckInTables {
  check_ins: DeviceStatus & {
    id: string;
    /** `null` for an alert that has outlived its owner's account or PIN. */
    install_id: string | null;
    /** What the phone sees. The duress PIN changes it exactly as the real PIN does. */
    state: CheckInState;
    /** Empty once erased. */
    traveller_name: string;
    nationality: string | null;
    note: string | null;
    started_at: Date;
    deadline: Date;
    extension_ids: Generated<string[]>;
    /** Set on confirmation. Duress alerts do not count. */
    was_alert_attempted: Generated<boolean>;
    duress_at: Date | null;
    /** When the remaining personal data and the pages go. The row stays until `delete_at`. */
    erase_at: Date | null;
    delete_at: Date | null;
  };
  recipients: {
    id: string;
    check_in_id: string;
    sort_index: number;
    name: string;
    phone_e164: string;
    phone_hash: Buffer;
    lang: Lang;
    page_token_hash: Buffer;
    /** Deleted under duress: the phone no longer sees this contact, who keeps the alert and the page. */
    is_hidden: Generated<boolean>;
  };
  deliveries: {
    id: Generated<string>;
    recipient_id: string;
    kind: DeliveryKind;
    status: Generated<DeliveryStatus>;
    attempt_count: Generated<number>;
    failure_count: Generated<number>;
    last_failed_attempt: Generated<number>;
    due_at: Date;
    next_attempt_at: Date;
    retry_until: Date | null;
    /** On PostgreSQL's clock, unlike every other time, so that no node's clock can end a lease early. */
    lease_expires_at: Date | null;
  };
  check_in_pins: {
    install_id: string;
    salt: Buffer;
    pin_hash: Buffer;
    duress_pin_hash: Buffer | null;
    /** Attempts since the last correct one. */
    attempt_count: Generated<number>;
    locked_until: Date | null;
  };
  opt_outs: { phone_hash: Buffer };
  quota_entries: {
    subject_hash: Buffer;
    item_hash: Buffer;
    /** The check-in that releases this entry by ending before its deadline. */
    check_in_id: string | null;
    expires_at: Date;
  };
  sms_usage: { hour: Date; message_count: number };
  location_shares: DeviceStatus & {
    token_hash: Buffer;
    install_id: string;
    traveller_name: string | null;
    lang: Lang | null;
    ends_at: Date;
    is_ended: Generated<boolean>;
  };
}

export type CheckInRow = Selectable<CheckInTables['check_ins']>;
export type LocationShareRow = Selectable<CheckInTables['location_shares']>;
