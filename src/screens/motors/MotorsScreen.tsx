import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorDrawing } from '../../components/drawings/MotorDrawing';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EMPTY_MOTOR_FILTER } from '../../models/motorFilter';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useMotors } from '../../stores/motors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { SyncBar } from '../common/SyncBar';
import { AddButton } from './AddButton';
import { ConditionFilterBar } from './ConditionFilterBar';
import { MotorList } from './MotorList';
import { MotorListSkeleton } from './MotorListSkeleton';
import { useMotorTree } from './useMotorTree';

const NO_ITEMS = [] as const;
const DRAWING_WIDTH = 240;

export function MotorsScreen() {
  const { t } = useTranslation(['motors', 'common']);
  const navigation = useNavigation();
  const motors = useMotors();
  const nodes = useHierarchyNodes();
  const tree = useMotorTree(motors.data ?? NO_ITEMS, nodes.data ?? NO_ITEMS);

  // Without the nodes, every motor would first appear under Unassigned and then move.
  const isLoaded = motors.data !== undefined && nodes.data !== undefined;
  const hasLoadError = [motors, nodes].some(({ data, error }) => data === undefined && error);
  const isEmpty = motors.data?.length === 0;

  const openMotor = useCallback(
    (motorId: string) => navigation.navigate('MotorDetail', { motorId }),
    [navigation],
  );

  function refreshAll(): void {
    motors.refresh();
    nodes.refresh();
  }

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          illustration={<MotorDrawing variant="plain" width={DRAWING_WIDTH} />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:commissionSensor'),
            icon: 'qrcode-scan',
            onPress: () => navigation.navigate('Wizard'),
          }}
        />
      );
    }
    if (!isLoaded) {
      return (
        <DataPlaceholder
          sources={[motors, nodes]}
          errorTitle={t('loadFailed')}
          skeleton={<MotorListSkeleton />}
        />
      );
    }
    if (tree.rows.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={{
            label: t('filter.clear'),
            variant: 'secondary',
            onPress: () => tree.updateFilter(EMPTY_MOTOR_FILTER),
          }}
        />
      );
    }
    return (
      <MotorList
        rows={tree.rows}
        filter={tree.appliedFilter}
        isRefreshing={motors.isRefreshing}
        onRefresh={refreshAll}
        onToggleGroup={tree.toggleGroup}
        onMotorPress={openMotor}
      />
    );
  }

  const actions = (
    <>
      {isLoaded && tree.rows.length > 0 && (
        <IconButton
          variant="header"
          icon={tree.isAllCollapsed ? 'arrow-expand-vertical' : 'arrow-collapse-vertical'}
          label={t(tree.isAllCollapsed ? 'expandAll' : 'collapseAll')}
          onPress={tree.toggleAllGroups}
        />
      )}
      <AddButton />
    </>
  );

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.motors')} actions={actions}>
        {!isEmpty && !hasLoadError && (
          <>
            <SearchField
              placement="header"
              placeholder={t('search')}
              value={tree.filter.query}
              onChangeText={(query) => tree.updateFilter({ query })}
            />
            <ConditionFilterBar
              counts={isLoaded ? tree.counts : undefined}
              selectedCondition={tree.filter.condition}
              onSelect={(condition) => tree.updateFilter({ condition })}
            />
          </>
        )}
      </LargeHeader>
      <SyncBar />
      {renderContent()}
    </Screen>
  );
}
