import { StyleSheet } from 'react-native';

import type { Community } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { useAdapters } from '@/providers/adapters-context';

export function CommunityMap({ community }: { community: Community }) {
  const { MapView } = useAdapters();
  return (
    <Card isFlush style={styles.map}>
      <MapView markers={[{ ...community, title: community.name }]} />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 150, pointerEvents: 'none' } });
