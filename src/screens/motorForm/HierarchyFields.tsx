import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { HIERARCHY_KINDS, type HierarchyKind } from '../../models/hierarchy';
import {
  selectNode,
  type HierarchySelection,
  type SelectedNode,
} from '../../models/hierarchySelection';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { HIERARCHY_ICONS } from '../common/hierarchyIcons';
import { NodePicker } from './NodePicker';

interface HierarchyFieldsProps {
  selection: HierarchySelection;
  onChange: (selection: HierarchySelection) => void;
}

/** The location, plant and process rows, and the sheet in which each is picked or created. */
export function HierarchyFields({ selection, onChange }: HierarchyFieldsProps) {
  const { t } = useTranslation('common');
  const { data: nodes = [] } = useHierarchyNodes();
  const [sheetKind, setSheetKind] = useState<HierarchyKind>('location');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(kind: HierarchyKind) {
    Keyboard.dismiss();
    setSheetKind(kind);
    setIsSheetVisible(true);
  }

  function applyNode(node: SelectedNode | null) {
    onChange(selectNode(selection, sheetKind, node, nodes));
    setIsSheetVisible(false);
  }

  return (
    <>
      <RowGroup>
        {HIERARCHY_KINDS.map((kind) => {
          const title = t(`hierarchy.${kind}`);
          const value = selection[kind]?.name ?? t('notSet');
          return (
            <ListRow
              key={kind}
              icon={HIERARCHY_ICONS[kind]}
              title={title}
              value={value}
              accessibilityLabel={`${title}, ${value}`}
              onPress={() => openSheet(kind)}
            />
          );
        })}
      </RowGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t(`hierarchy.${sheetKind}`)}
        onClose={() => setIsSheetVisible(false)}
        isScrollable={false}
        isFullHeight
      >
        <NodePicker
          key={sheetKind}
          kind={sheetKind}
          selection={selection}
          nodes={nodes}
          onSelect={applyNode}
        />
      </BottomSheet>
    </>
  );
}
