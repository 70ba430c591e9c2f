import Compass from 'lucide-react-native/icons/compass';

import { Screen } from '@/components/layout/screen';
import { StateView } from '@/components/ui/state-view';
import { goBack } from '@/utils/navigation';

export function NotFoundScreen() {
  return (
    <Screen title="Fareej">
      <StateView
        icon={Compass}
        title="We can't find that page"
        message="The link may be old or mistyped."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
