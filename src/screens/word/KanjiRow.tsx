import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KanjiDetails } from '../../../engine/dictionary/types';
import { SECONDARY_GRADE } from '../../../engine/furigana/gradeFilter';
import { Typography } from '../../components/Typography';

const MAX_MEANING_COUNT = 5;
const MAX_READING_COUNT = 8;

function listLevels({ grade, jlptLevel }: KanjiDetails): string[] {
  return [
    ...(grade < SECONDARY_GRADE ? [`Grade ${grade}`] : []),
    ...(grade === SECONDARY_GRADE ? ['Secondary'] : []),
    ...(jlptLevel === null ? [] : [`JLPT N${jlptLevel}`]),
  ];
}

export function KanjiRow({ kanji }: { kanji: KanjiDetails }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Typography style={styles.literal}>{kanji.literal}</Typography>
      <View className="flex-1">
        <Typography>{kanji.meanings.slice(0, MAX_MEANING_COUNT).join(', ')}</Typography>
        <View className="flex-row flex-wrap gap-x-3">
          {kanji.readings.slice(0, MAX_READING_COUNT).map(reading => (
            <Typography key={reading} variant="detail" color="muted">
              {reading}
            </Typography>
          ))}
        </View>
      </View>
      <View className="items-end gap-0.5 pt-[3px]">
        {listLevels(kanji).map(level => (
          <Typography key={level} variant="footnote" color="faint">
            {level}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  literal: { fontSize: 32, lineHeight: 42 },
});
