import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** An input cannot take focus during the screen transition. */
const TRANSITION_MS = 400;

/** Focuses the field named by the route's `focus` parameter, then clears the parameter. */
export function useFocusParam(focusField) {
  const navigation = useNavigation();
  const { focus } = useRoute().params;
  useEffect(() => {
    if (!focus) return undefined;
    const timer = setTimeout(() => {
      focusField(focus);
      navigation.setParams({ focus: undefined });
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [focus, focusField, navigation]);
}
