import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import type { ReceivedNetwork } from '../../../models/facilityNetwork';
import { getSignalLevel } from '../../../models/wifiSignal';

/** A longer list would push the password field off the screen. */
const COLLAPSED_NETWORK_COUNT = 4;

const SIGNAL_ICONS = {
  strong: { open: 'wifi-strength-4', secured: 'wifi-strength-4-lock' },
  fair: { open: 'wifi-strength-2', secured: 'wifi-strength-2-lock' },
  weak: { open: 'wifi-strength-1', secured: 'wifi-strength-1-lock' },
} as const;

interface NetworkListProps {
  networks: ReceivedNetwork[];
  selectedNetwork: ReceivedNetwork | undefined;
  isHiddenSelected: boolean;
  onSelect: (network: ReceivedNetwork) => void;
  onSelectHidden: () => void;
}

export function NetworkList(props: NetworkListProps) {
  const { networks, selectedNetwork, isHiddenSelected, onSelect, onSelectHidden } = props;
  const { t } = useTranslation('wizard');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNetworks = networks.filter(
    (network, index) =>
      isExpanded || index < COLLAPSED_NETWORK_COUNT || network === selectedNetwork,
  );

  return (
    <RowGroup>
      {shownNetworks.map((network) => {
        const { ssid, rssiDbm, secured } = network;
        const level = getSignalLevel(rssiDbm);
        const security = secured ? 'secured' : 'open';
        const signal = t(`wifi.choose.signal.${level}`);
        return (
          <ListRow
            key={ssid}
            icon={SIGNAL_ICONS[level][security]}
            iconColor={network === selectedNetwork ? 'primary' : 'textSecondary'}
            title={ssid}
            trailing={
              <Text variant="secondary" color="textSecondary">
                {signal}
              </Text>
            }
            accessibilityLabel={t(`wifi.choose.${security}Label`, { ssid, signal })}
            isSelected={network === selectedNetwork}
            onPress={() => onSelect(network)}
          />
        );
      })}
      {shownNetworks.length < networks.length && (
        <ListRow
          variant="action"
          icon="chevron-down"
          title={t('wifi.choose.showAll', { networkCount: networks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ListRow
        variant="action"
        icon="plus"
        title={t('wifi.choose.typeName')}
        isSelected={isHiddenSelected}
        onPress={onSelectHidden}
      />
    </RowGroup>
  );
}
