import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import type { FacilityNetwork } from '../../../models/facilityNetwork';
import { useServices } from '../../../services/ServicesContext';
import { StepHeading } from '../StepHeading';
import { SensorPicture } from './SensorPicture';

/** The system prompts of each platform, in the order in which they appear. */
const PROMPTS = { location: ['location', 'join'], localNetwork: ['join', 'localNetwork'] } as const;
const PROMPT_ICONS = { location: 'map-marker-outline', join: 'wifi', localNetwork: 'lan' } as const;

interface WakeSensorViewProps {
  rememberedNetwork: FacilityNetwork | null;
  onStart: (network: FacilityNetwork | null) => void;
}

export function WakeSensorView({ rememberedNetwork, onStart }: WakeSensorViewProps) {
  const { t } = useTranslation('wizard');
  const { wifi } = useServices();
  // A remembered network means that this phone has already answered the one-time prompt.
  const prompts = rememberedNetwork ? (['join'] as const) : PROMPTS[wifi.requiredPermission];

  return (
    <>
      <ScrollContent>
        <StepHeading title={t('wifi.intro.title')} subtitle={t('wifi.intro.subtitle')} />
        <SensorPicture highlight="button" />
        {rememberedNetwork && (
          <RowGroup>
            <ListRow
              leading={<IconBadge icon="wifi-check" />}
              title={rememberedNetwork.ssid}
              subtitle={t('wifi.intro.rememberedNetwork')}
            />
          </RowGroup>
        )}
        <SectionTitle title={t('wifi.intro.promptsTitle')} />
        <RowGroup>
          {prompts.map((prompt) => (
            <ListRow
              key={prompt}
              icon={PROMPT_ICONS[prompt]}
              title={t(`wifi.intro.${prompt}.title`)}
              subtitle={t(`wifi.intro.${prompt}.message`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          label={t(rememberedNetwork ? 'wifi.connect' : 'wifi.intro.start')}
          onPress={() => onStart(rememberedNetwork)}
        />
        {rememberedNetwork && (
          <Button label={t('wifi.chooseAnother')} variant="text" onPress={() => onStart(null)} />
        )}
      </ActionBar>
    </>
  );
}
