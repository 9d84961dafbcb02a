import type { ColumnType, Generated, JSONColumnType } from 'kysely';
import type { AiArtRequest, AiArtResponse } from '../../../schemas/api/ai';
import type { PasskeyPurpose } from '../../../schemas/api/auth';
import type { MediaContentType } from '../../../schemas/api/media';
import type { Receipt } from '../../../schemas/api/purchases';
import type { Design } from '../../../schemas/design';

/** pg returns `bigint` as a string. */
type BigIntColumn = ColumnType<string, string | undefined, string>;

export type CodePurpose = 'signIn' | 'deleteAccount';

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    email_hash: Buffer;
    /** The last `change_index` given to one of this user's designs. */
    change_count: BigIntColumn;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  email_codes: {
    email_hash: Buffer;
    purpose: CodePurpose;
    code_hash: Buffer;
    attempt_count: number;
    expires_at: Date;
  };
  rate_limits: { key_hash: Buffer; hit_count: number; expires_at: Date };
  passkeys: {
    id: string;
    user_id: string;
    public_key: Buffer;
    counter: BigIntColumn;
  };
  passkey_challenges: {
    id: Generated<string>;
    purpose: PasskeyPurpose;
    user_id: string | null;
    challenge: string;
    expires_at: Date;
  };
  trials: { email_hash: Buffer; started_at: Generated<Date> };
  purchases: {
    id: Generated<string>;
    store: Receipt['store'];
    store_purchase_id: string;
    /** Null before the buyer claims it, and after the buyer's account is deleted. */
    user_id: string | null;
    is_test: Generated<boolean>;
    is_revoked: boolean;
    /** The store's time of the event that set `is_revoked`. */
    status_changed_at: Date;
  };
  designs: {
    user_id: string;
    id: string;
    revision: number;
    change_index: BigIntColumn;
    /** `summary` and `document` are null in a tombstone. */
    summary: JSONColumnType<
      Pick<Design, 'name' | 'updatedAt'> | null,
      string | null,
      string | null
    >;
    document: string | null;
    thumbnail: Buffer | null;
    thumbnail_content_type: MediaContentType | null;
    thumbnail_revision: number | null;
  };
  media: {
    user_id: string;
    id: string;
    content_type: MediaContentType;
    content: Buffer;
    uploaded_at: Generated<Date>;
  };
  design_media: { user_id: string; design_id: string; media_id: string };
  ai_requests: {
    id: Generated<string>;
    user_id: string;
    input: JSONColumnType<AiArtRequest>;
    status: Generated<AiArtResponse['status']>;
    created_at: Generated<Date>;
  };
  ai_results: { request_id: string; result_index: number; content: Buffer };
}
