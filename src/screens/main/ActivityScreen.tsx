import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SectionList,
  View,
  type SectionListRenderItemInfo,
} from 'react-native';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { DayHeading } from '../../components/activity/DayHeading';
import { FilterChips } from '../../components/activity/FilterChips';
import { ActivityIllustration } from '../../components/illustrations/ActivityIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusMessage } from '../../components/StatusMessage';
import { TabScreen } from '../../components/TabScreen';
import { MAX_HISTORY_LENGTH } from '../../constants/limits';
import { useAppSelector } from '../../hooks/redux';
import { useDevice } from '../../hooks/useDevice';
import { selectActivity } from '../../store/selectors/requestSelectors';
import type { UnlockRequest } from '../../types/unlockRequest';
import { groupRequestsByDay, type DaySection } from '../../utils/daySections';

function renderRequest({
  item,
  index,
  section,
}: SectionListRenderItemInfo<UnlockRequest, DaySection>) {
  return (
    <ActivityRow
      request={item}
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
    />
  );
}

function renderDayHeading({ section }: { section: DaySection }) {
  return <DayHeading dayStartMs={section.dayStartMs} />;
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const devices = useAppSelector(state => state.devices);
  const [selectedDeviceId, setSelectedDeviceId] = useState<string | null>(null);
  // With fewer than two devices the chips are hidden, so no filter may remain active.
  const hasFilter = devices.length > 1;
  const filterDevice = useDevice(hasFilter ? selectedDeviceId : null);
  const filterDeviceId = filterDevice?.id ?? null;
  const requests = useAppSelector(state =>
    selectActivity(state, filterDeviceId),
  );
  const sections = useMemo(() => groupRequestsByDay(requests), [requests]);

  const filterChips = (
    <FilterChips
      label={t('activity.filter')}
      options={[
        { value: null, label: t('activity.all') },
        ...devices.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filterDeviceId}
      onChange={setSelectedDeviceId}
    />
  );
  const emptyState = (
    <View style={layoutStyles.centered}>
      <StatusMessage
        graphic={<ActivityIllustration />}
        title={t('activity.empty.title')}
        message={
          filterDevice
            ? t('activity.empty.filteredMessage', { name: filterDevice.name })
            : t('activity.empty.message')
        }
      />
    </View>
  );

  return (
    <TabScreen
      title={t('activity.title')}
      subtitle={t('activity.subtitle', { limit: MAX_HISTORY_LENGTH })}
    >
      <SectionList
        sections={sections}
        renderItem={renderRequest}
        renderSectionHeader={renderDayHeading}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={hasFilter ? filterChips : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.scrollContent,
        ]}
      />
    </TabScreen>
  );
}
