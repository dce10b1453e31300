import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SensorDrawing } from '../../components/drawings/SensorDrawing';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildSensorListItems, searchSensorTabs, type SensorTab } from '../../models/sensorList';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useMotors } from '../../stores/motors/hooks';
import { useSensors } from '../../stores/sensors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { SyncBar } from '../common/SyncBar';
import { useFormatters } from '../common/useFormatters';
import { SensorList } from './SensorList';

const TABS: readonly SensorTab[] = ['paired', 'unpaired'];
const DRAWING_WIDTH = 240;

export function SensorsScreen() {
  const { t } = useTranslation(['sensors', 'common']);
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const sensors = useSensors();
  const motors = useMotors();
  const nodes = useHierarchyNodes();
  const sources = [sensors, motors, nodes];
  const isLoaded = sources.every(({ data }) => data !== undefined);

  const [tab, setTab] = useState<SensorTab>('paired');
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const items = useMemo(
    () => buildSensorListItems(sensors.data ?? [], motors.data ?? [], nodes.data ?? []),
    [sensors.data, motors.data, nodes.data],
  );
  const itemsByTab = useMemo(() => searchSensorTabs(items, appliedQuery), [items, appliedQuery]);

  const commissionAction = {
    label: t('common:commissionSensor'),
    icon: 'qrcode-scan',
    onPress: () => navigation.navigate('Wizard'),
  } as const;

  function getTabLabel(value: SensorTab): string {
    const name = t(`tabs.${value}`);
    return isLoaded ? `${name} (${formatNumber(itemsByTab[value].length)})` : name;
  }

  function renderContent() {
    if (!isLoaded) {
      return <DataPlaceholder sources={sources} errorTitle={t('loadFailed')} />;
    }
    if (itemsByTab[tab].length > 0) {
      return (
        <SensorList
          // A new list starts at the top.
          key={tab}
          items={itemsByTab[tab]}
          query={appliedQuery}
          isRefreshing={sensors.isRefreshing}
          onRefresh={() => sources.forEach((source) => source.refresh())}
        />
      );
    }
    if (appliedQuery.trim() !== '') {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={{
            label: t('noResults.action'),
            variant: 'secondary',
            onPress: () => setQuery(''),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon="check-all"
        illustration={tab === 'paired' ? <SensorDrawing width={DRAWING_WIDTH} /> : undefined}
        title={t(`empty.${tab}.title`)}
        message={t(`empty.${tab}.message`)}
        action={commissionAction}
      />
    );
  }

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.sensors')}
        actions={<IconButton {...commissionAction} icon="plus" variant="headerFilled" />}
      >
        {sensors.data?.length !== 0 && (
          <SearchField
            placement="header"
            placeholder={t('search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <SegmentedControl
          placement="header"
          options={TABS.map((value) => ({ value, label: getTabLabel(value) }))}
          value={tab}
          onChange={setTab}
        />
      </LargeHeader>
      <SyncBar />
      {renderContent()}
    </Screen>
  );
}
