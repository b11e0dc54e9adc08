import { useNavigation } from '@react-navigation/native';
import { useMoon } from '../../hooks/use-moon';
import { Moon } from '../art/Moon';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { NightCount } from './NightCount';

/** The waxing moon in a pill. It opens the journal. */
export function MoonButton({ showsNightName }: { showsNightName?: boolean }) {
  const navigation = useNavigation();
  const { knownCount, totalCount, label } = useMoon();
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 flex-row items-center gap-2.5 rounded-full border border-moonRail bg-night/80 pl-3 pr-4"
      onPress={() => navigation.navigate('Journal')}
    >
      <Moon size={22} phase={knownCount / totalCount} />
      {showsNightName ? (
        <NightCount size={14} />
      ) : (
        <AppText variant="figure" color="moon">{`${knownCount}/${totalCount}`}</AppText>
      )}
    </Touchable>
  );
}
