import Phone from 'lucide-react-native/icons/phone';

import type { Person } from '@/api/generated';
import { RoundButton } from '@/components/ui/round-button';
import { openLink } from '@/utils/navigation';

export function CallButton({ person }: { person: Pick<Person, 'fullName' | 'mobile'> }) {
  // A deleted account has no number.
  if (!person.mobile) return null;
  return (
    <RoundButton
      icon={Phone}
      label={`Call ${person.fullName}`}
      onPress={() => openLink(`tel:${person.mobile}`)}
    />
  );
}
