import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DictEntry } from '../../../engine/dictionary/types';
import { Typography } from '../../components/Typography';

/** An entry's spelling, followed by its reading if they differ. */
export function Headword({ entry: { headword, readings } }: { entry: DictEntry }): ReactElement {
  return (
    <View accessible className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
      <Typography variant="label">{headword}</Typography>
      {readings[0] !== headword && (
        <Typography variant="detail" color="muted">
          {readings[0]}
        </Typography>
      )}
    </View>
  );
}
