import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { MenuScreen } from '../components/ui/MenuScreen';
import { Touchable } from '../components/ui/Touchable';
import { useTranslation } from '../hooks/use-translation';

interface Licence {
  name: string;
  licence: string;
  text: string;
}

function LicenceRow({ name, licence, text }: Licence) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-b border-seam">
      <Touchable
        aria-expanded={isExpanded}
        className="min-h-12 flex-row items-center gap-2"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText locale="en" className="flex-1">
          {name}
        </AppText>
        <AppText locale="en" variant="small" color="haze">
          {licence}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="haze" />
      </Touchable>
      {isExpanded && (
        <AppText selectable locale="en" variant="caption" color="mist" className="pb-3">
          {text}
        </AppText>
      )}
    </View>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const [licences, setLicences] = useState<Licence[]>([]);
  useEffect(() => {
    import('../assets/licences.json').then((module) => setLicences(module.default), showBoundary);
  }, [showBoundary]);
  return (
    <MenuScreen title={t('credits.licences')}>
      <View>
        {licences.map((licence) => (
          <LicenceRow key={licence.name} {...licence} />
        ))}
      </View>
    </MenuScreen>
  );
}
