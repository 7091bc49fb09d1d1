import type { Token } from '../../engine/token';
import type { KeyValueStorage } from '../services/storage';
import { listKeySuffixes, readRecord, TOKEN_IDS_KEY, tokenIdsSchema, TOKENS_KEY_PREFIX } from './schema';
import { decodeTokens, encodeTokens, type EncodedTokens } from './tokenCodec';
import type { Passage } from './types';

export const MAX_CACHED_PASSAGES = 20;

interface TokenRecord extends EncodedTokens {
  dataVersion: string;
}

/** The tokens of the most recently analyzed passages. */
export class TokenCache {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly dataVersion: string,
  ) {}

  /** Returns undefined unless the cached tokens were made from exactly `text` by this `dataVersion`. */
  readTokens({ id, text }: Pick<Passage, 'id' | 'text'>): Token[] | undefined {
    const json = this.storage.getString(TOKENS_KEY_PREFIX + id);
    if (json === undefined) {
      return undefined;
    }
    try {
      // Validating every field against a schema would cost more than analyzing the text again.
      const record: TokenRecord = JSON.parse(json);
      const tokens = record.dataVersion === this.dataVersion ? decodeTokens(record) : undefined;
      return tokens?.map(token => token.surface).join('') === text ? tokens : undefined;
    } catch {
      return undefined;
    }
  }

  writeTokens(id: string, tokens: readonly Token[]): void {
    const record: TokenRecord = { dataVersion: this.dataVersion, ...encodeTokens(tokens) };
    const ids = [id, ...this.listIds().filter(cachedId => cachedId !== id)];
    try {
      // In this order, an interrupted write leaves no record that the id list omits.
      ids.slice(MAX_CACHED_PASSAGES).forEach(evictedId => this.removeTokens(evictedId));
      this.storage.set(TOKEN_IDS_KEY, JSON.stringify(ids.slice(0, MAX_CACHED_PASSAGES)));
      this.storage.set(TOKENS_KEY_PREFIX + id, JSON.stringify(record));
    } catch {
      // The passage is analyzed again the next time it is opened.
    }
  }

  removeTokens(id: string): void {
    this.storage.remove(TOKENS_KEY_PREFIX + id);
  }

  removeAllTokens(): void {
    this.listIds().forEach(id => this.removeTokens(id));
  }

  /** Most recently written first. */
  private listIds(): string[] {
    return (
      readRecord(this.storage, TOKEN_IDS_KEY, tokenIdsSchema) ??
      listKeySuffixes(this.storage, TOKENS_KEY_PREFIX)
    );
  }
}
