import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';

import { Dialog } from '@/core/components/dialog';
import { RadioRow } from '@/core/components/selection-rows';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { getWaypointSymbol } from '@/features/waypoints/presentation/waypoint-style';
import { useWaypoints } from '@/features/waypoints/presentation/waypoints-context';

import type { WeatherPlace } from '../../../domain/place/weather-place';
import { useWeatherSelection } from '../../weather-context';
import { formatPosition } from '../../weather-format';
import { PickerButton } from './_picker-button';

function describePlace(place: WeatherPlace, isLastKnown: boolean): string {
  if (place.kind === 'here')
    return t(isLastKnown ? 'weather.place.lastKnown' : 'weather.place.here');
  return place.kind === 'waypoint' ? place.name : formatPosition(place.position);
}

export function PlacePicker({ isLastKnown }: { readonly isLastKnown: boolean }) {
  const place = useWeatherSelection((selection) => selection.place);
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <PickerButton
        icon={place.kind === 'here' ? LocateFixed : MapPin}
        label={t('weather.place.title')}
        value={describePlace(place, isLastKnown)}
        onPress={open}
      />
      {isOpen && <PlaceDialog place={place} onClose={close} />}
    </>
  );
}

interface PlaceDialogProps {
  readonly place: WeatherPlace;
  readonly onClose: () => void;
}

function PlaceDialog({ place, onClose }: PlaceDialogProps) {
  const selectPlace = useWeatherSelection((selection) => selection.selectPlace);
  const waypoints = useWaypoints();

  function choosePlace(newPlace: WeatherPlace): void {
    onClose();
    selectPlace(newPlace);
  }

  return (
    <Dialog
      isList
      title={t('weather.place.title')}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), variant: 'neutral', onPress: onClose }]}
    >
      <RadioRow
        icon={LocateFixed}
        title={t('weather.place.here')}
        subtitle={t('weather.place.hereDetail')}
        isSelected={place.kind === 'here'}
        onSelect={() => choosePlace({ kind: 'here' })}
      />
      <RadioRow
        icon={MapIcon}
        iconColor={hues.teal}
        title={t('weather.place.point')}
        subtitle={place.kind === 'point' ? formatPosition(place.position) : undefined}
        isSelected={place.kind === 'point'}
        onSelect={() => {
          onClose();
          router.push('/weather-point');
        }}
      />
      {waypoints.map((waypoint) => {
        const { id, name, position } = waypoint;
        const { icon, color } = getWaypointSymbol(waypoint);
        const isSelected =
          place.kind === 'waypoint' &&
          place.position.lat === position.lat &&
          place.position.lon === position.lon;
        return (
          <RadioRow
            key={id}
            icon={icon}
            iconColor={color}
            title={name}
            subtitle={formatPosition(position)}
            isSelected={isSelected}
            onSelect={() => choosePlace({ kind: 'waypoint', name, position })}
          />
        );
      })}
    </Dialog>
  );
}
