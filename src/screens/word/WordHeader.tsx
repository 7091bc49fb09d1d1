import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WordDetails } from '../../../engine/dictionary/types';
import type { Token } from '../../../engine/token';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { Typography } from '../../components/Typography';

interface WordHeaderProps {
  token: Token;
  details: WordDetails | null;
  onSpeak(): void;
}

const MAX_HEADLINE_LENGTH = 8;
/** A URL or a hash is one token of any length. */
const MAX_LINE_COUNT = 3;

function listBadgeLabels({ token, match, isName, conjugation }: WordDetails): string[] {
  const entry = isName ? undefined : match?.entry;
  return [
    ...new Set([
      ...(entry?.pos ?? []),
      ...conjugation.map(step => step.label),
      ...(entry?.isCommon ? ['common'] : []),
      ...(entry?.isUsuallyKana && token.hasKanji ? ['usually in kana'] : []),
    ]),
  ];
}

export function WordHeader({ token, details, onSpeak }: WordHeaderProps): ReactElement {
  const { normalizedSurface, reading } = token;
  const badgeLabels = details ? listBadgeLabels(details) : [];
  return (
    <View className="gap-2.5 pb-3.5">
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <Typography
            role="heading"
            numberOfLines={MAX_LINE_COUNT}
            variant={normalizedSurface.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          >
            {normalizedSurface}
          </Typography>
          {reading !== normalizedSurface && (
            <Typography color="muted" numberOfLines={MAX_LINE_COUNT}>
              {reading}
            </Typography>
          )}
        </View>
        <IconButton icon={Volume2} label="Speak" className="h-12 w-12 bg-sunken" onPress={onSpeak} />
      </View>
      {token.isReadingGuessed && <InlineMessage message="This reading is a guess from the separate kanji." />}
      {badgeLabels.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {badgeLabels.map(label => (
            <Badge key={label} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
