import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { HeaderTitle } from '../../components/HeaderTitle';
import { IconButton } from '../../components/IconButton';
import { PendingMark } from '../../components/PendingMark';
import { StatusChip } from '../../components/StatusChip';
import { getHierarchyPath, indexHierarchyNodes } from '../../models/hierarchy';
import { getMotorCondition } from '../../models/motorCondition';
import type { Motor } from '../../stores/api/generatedApi';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { useIsNarrow } from '../common/useIsNarrow';
import { useNow } from '../common/useNow';

export function MotorHeader({ motor }: { motor: Motor }) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const navigation = useNavigation();
  const nowMs = useNow();
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(motor.id);
  const nodes = useHierarchyNodes().data;
  const path =
    nodes &&
    (getHierarchyPath(motor, indexHierarchyNodes(nodes)) || t('common:hierarchy.unassigned'));

  const statusChip = <StatusChip status={getMotorCondition(motor, nowMs)} testID="motor-status" />;

  // On a narrow screen the chip moves up beside the buttons, and the name gets the full width.
  const actions = (
    <>
      {isPending && <PendingMark hasLabel={!isNarrow} color="onHeaderSecondary" />}
      {isNarrow && statusChip}
      <IconButton
        variant="header"
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('MotorForm', { motorId: motor.id })}
      />
    </>
  );

  return (
    <Header onBack={navigation.goBack} actions={actions}>
      <HeaderTitle title={motor.name} subtitle={path} accessory={!isNarrow && statusChip} />
    </Header>
  );
}
