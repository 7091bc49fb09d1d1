import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { Navigation } from '../../navigation/types';
import { useStore } from '../../store/hooks';

export function useOpenPassage(): (id: string) => void {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  return useCallback(
    id => {
      const passage = store.getPassage(id);
      if (passage) {
        Keyboard.dismiss();
        navigation.navigate('Reading', { text: passage.text, source: passage.source });
      }
    },
    [navigation, store],
  );
}
