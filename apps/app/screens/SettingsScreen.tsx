import { TEXT_SIZES, type Settings } from '@tidelock/shared';
import { View } from 'react-native';
import { WaveTrack } from '../components/art/WaveTrack';
import { AccountButton } from '../components/settings/AccountButton';
import { LanguagePicker } from '../components/settings/LanguagePicker';
import { LabelledControl, SettingSlider } from '../components/settings/SettingSlider';
import { SyncCard } from '../components/settings/SyncCard';
import { TextPreview } from '../components/settings/TextPreview';
import { RestoreButton } from '../components/shop/RestoreButton';
import { MenuScreen } from '../components/ui/MenuScreen';
import { SectionHeading } from '../components/ui/SectionHeading';
import { Segmented } from '../components/ui/Segmented';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import { settingsChanged } from '../store/settings/slice';

const SIZE_OPTIONS = TEXT_SIZES.map((value) => ({ value, label: value }));
const formatHundredths = (value: number) => String(Math.round(value * 100));
const renderVolumeTrack = (width: number, thumbX: number) => (
  <WaveTrack width={width} thumbX={thumbX} wavelength={20} amplitude={6} />
);

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const textSize = useAppSelector((state) => state.settings.textSize);
  const skipReadOnly = useAppSelector((state) => state.settings.skipReadOnly);
  const isSignedIn = useAppSelector((state) => state.sync.session !== null);
  const changeSettings = (changes: Partial<Settings>) => dispatch(settingsChanged(changes));

  return (
    <MenuScreen title={t('settings.title')}>
      <TextPreview />
      <View>
        <LabelledControl label={t('settings.textSize')}>
          <Segmented
            label={t('settings.textSize')}
            options={SIZE_OPTIONS}
            value={textSize}
            onChange={(value) => changeSettings({ textSize: value })}
          />
        </LabelledControl>
        <SettingSlider name="textSpeed" label={t('settings.textSpeed')} formatValue={String} />
        <SettingSlider
          name="autoDelayMs"
          label={t('settings.autoDelay')}
          formatValue={(value) => t('settings.seconds', { seconds: value / 1000 })}
        />
        <SettingSlider
          name="windowOpacity"
          label={t('settings.windowOpacity')}
          formatValue={formatHundredths}
        />
        <SwitchRow
          label={t('settings.skipReadOnly')}
          value={skipReadOnly}
          onChange={(value) => changeSettings({ skipReadOnly: value })}
        />
      </View>
      <SectionHeading title={t('settings.sound')} />
      <View>
        <SettingSlider
          name="bgmVol"
          label={t('settings.music')}
          formatValue={formatHundredths}
          renderTrack={renderVolumeTrack}
        />
        <SettingSlider
          name="sfxVol"
          label={t('settings.effects')}
          formatValue={formatHundredths}
          renderTrack={renderVolumeTrack}
        />
      </View>
      <SectionHeading title={t('settings.language')} />
      <LanguagePicker />
      <SyncCard />
      <View className="flex-row flex-wrap gap-2">
        <RestoreButton variant="outline" className="max-w-full grow" />
        {isSignedIn && <AccountButton />}
      </View>
    </MenuScreen>
  );
}
