import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes a screen once what it shows has gone. */
export const useLeaveWhen = (isGone: boolean): void => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isGone) {
        navigation.goBack();
      }
    }, [isGone, navigation]),
  );
};
