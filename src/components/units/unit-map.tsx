import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListUnitCountsParams, UnitCount } from '@/api/generated';
import { useBottomInset } from '@/components/layout/insets';
import { QueryState } from '@/components/layout/query-state';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { StateView, type StateViewProps } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { colors, radius, SCREEN_PADDING } from '@/constants/theme';
import { useAdapters } from '@/providers/adapters-context';
import { useUnitCounts } from '@/queries/use-units';
import { formatCount, formatPrice } from '@/utils/numbers';

const SKELETON_HEIGHT = 480;

interface UnitMapProps {
  params: ListUnitCountsParams;
  empty: StateViewProps;
  onOpenCommunity: (communityId: string) => void;
}

/** A marker for each community that has a matching unit. */
export function UnitMap({ params, empty, onOpenCommunity }: UnitMapProps) {
  const { MapView } = useAdapters();
  const query = useUnitCounts(params);
  const [selectedId, setSelectedId] = useState<string>();

  function renderMap(counts: UnitCount[]) {
    const selected = counts.find(({ communityId }) => communityId === selectedId) ?? counts[0];
    if (!selected) {
      return (
        <ScrollContent query={query}>
          <StateView {...empty} />
        </ScrollContent>
      );
    }
    const markers = counts.map(({ communityId, communityName, lat, lng, unitCount }) => ({
      id: communityId,
      lat,
      lng,
      title: communityName,
      label: formatCount(unitCount, 'home'),
      isSelected: communityId === selected.communityId,
    }));
    return (
      <View style={styles.frame}>
        <View style={styles.map}>
          {/* A map frames its markers only when it mounts. */}
          <MapView
            key={markers.map(({ id }) => id).join()}
            markers={markers}
            onMarkerPress={setSelectedId}
          />
        </View>
        <CommunityPanel count={selected} onOpen={() => onOpenCommunity(selected.communityId)} />
      </View>
    );
  }

  return (
    <QueryState
      query={query}
      subject="the map"
      skeleton={<SkeletonBlock height={SKELETON_HEIGHT} borderRadius={radius.card} />}
    >
      {renderMap}
    </QueryState>
  );
}

function CommunityPanel({ count, onOpen }: { count: UnitCount; onOpen: () => void }) {
  const paddingBottom = useBottomInset();
  return (
    <Column gap="lg" style={[styles.panel, { paddingBottom }]}>
      <Row gap="md">
        <IconTile icon={Building2} />
        <Column isFlexible aria-live="polite">
          <Text variant="heading">{count.communityName}</Text>
          <Text variant="small" color="textSecondary">
            From {formatPrice(count.lowestRent)} a year
          </Text>
        </Column>
      </Row>
      <Button label={`See ${formatCount(count.unitCount, 'home')}`} onPress={onOpen} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
  panel: {
    padding: SCREEN_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
