import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoScreen } from '@/components/layout/photo-screen';
import { QueryScreen } from '@/components/layout/query-state';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CommunityMap } from '@/components/ui/community-map';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SkeletonPhotoCards, SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { findApplicationBlocker } from '@/components/units/application-blocker';
import { UnitCarousel } from '@/components/units/unit-carousel';
import { formatUnitTitle, UNIT_NOT_FOUND } from '@/components/units/unit-labels';
import { AmenitySection, InstalmentSection, UnitFacts } from '@/components/units/unit-sections';
import { useRouteId } from '@/hooks/use-route-id';
import { type PartialUnitDetail, usePartialUnit } from '@/queries/use-units';
import { formatPrice } from '@/utils/numbers';

export function UnitScreen() {
  const query = usePartialUnit(useRouteId());
  return (
    <QueryScreen
      title="Home details"
      query={query}
      subject="this home"
      notFound={UNIT_NOT_FOUND}
      skeleton={
        <>
          <SkeletonPhotoCards count={1} />
          <SkeletonRows count={3} />
        </>
      }
    >
      {(detail) => <UnitContent detail={detail} query={query} />}
    </QueryScreen>
  );
}

function UnitContent({ detail, query }: { detail: PartialUnitDetail; query: ScreenQuery }) {
  const { unit, community, amenities = [] } = detail;
  const photoKeys = detail.photoKeys ?? (unit.coverKey ? [unit.coverKey] : []);
  const [instalments, setInstalments] = useState(unit.maxInstalments);
  const blocker = findApplicationBlocker(detail);
  const applyAction = {
    label: 'Apply',
    onPress: () => router.push(`/units/${unit.id}/apply?instalments=${instalments}`),
  };

  return (
    <PhotoScreen
      title={formatUnitTitle(unit)}
      query={query}
      hero={<UnitCarousel photoKeys={photoKeys} />}
      heroRatio={0.36}
      footer={
        <Row justify="space-between" isWrapping>
          <Column accessible style={styles.footerItem}>
            <Text variant="heading">{formatPrice(unit.annualRent)}</Text>
            <Text variant="caption" color="textSecondary">
              per year
            </Text>
          </Column>
          <Button {...(blocker?.action ?? applyAction)} style={styles.footerItem} />
        </Row>
      }
    >
      <Column gap="xs">
        <Text variant="title" role="heading">
          {formatUnitTitle(unit)}
        </Text>
        <Row gap="xs">
          <Icon icon={MapPin} size="small" color="textSecondary" />
          <Text variant="small" color="textSecondary">
            {unit.communityName}
          </Text>
        </Row>
      </Column>
      {blocker && (
        <Banner tone={blocker.tone} title={`${blocker.title}.`} message={blocker.message} />
      )}
      <UnitFacts detail={detail} />
      <InstalmentSection unit={unit} value={instalments} onChange={setInstalments} />
      <AmenitySection amenities={amenities} />
      {community && (
        <Section title="Location">
          <CommunityMap community={community} />
        </Section>
      )}
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({ footerItem: { flexGrow: 1, minWidth: 120 } });
