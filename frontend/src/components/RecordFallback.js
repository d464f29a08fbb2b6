import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState.js';
import { Progress } from './Progress.js';
import { Screen } from './Screen.js';

/** The screen shown while a record's `status` is 'loading', 'absent' or 'damaged'. */
export function RecordFallback({ title, status }) {
  const navigation = useNavigation();
  const subject = `This ${title.toLowerCase()}`;
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <Progress message="Opening…" />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={
            status === 'damaged'
              ? `${subject} could not be read`
              : `${subject} is not on this device`
          }
          message={
            status === 'damaged' ? 'Its data is damaged. It is kept on this device as it is.' : null
          }
          action={{ label: 'Go to surveys', onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
