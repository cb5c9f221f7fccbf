import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Shield from 'lucide-react-native/icons/shield';

import { parseSetting, settingLimits, type NumericSetting } from '@/core/settings';
import { changeSettings, useSettings } from '@/features/settings/store';
import {
  Card,
  formatCount,
  formatCountOf,
  Page,
  prompt,
  reportFailure,
  Screen,
  Segments,
  SettingRow,
  SwitchRow,
} from '@/ui';

import { askToEraseAll } from './erase-dialog';

const themes = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

interface NumberRowProps {
  name: NumericSetting;
  label: string;
  description?: string;
  unit: string;
  show: (value: number) => string;
}

function NumberRow({ name, label, description, unit, show }: NumberRowProps) {
  const value = useSettings((settings) => settings[name]);
  const { min, max } = settingLimits[name];
  const ask = () =>
    prompt({
      title: label,
      description,
      action: 'Save',
      field: {
        label: unit,
        hint: `From ${min} to ${formatCount(max)}.`,
        defaultValue: String(value),
        keyboardType: 'number-pad',
      },
      submit: (typed) => changeSettings({ [name]: parseSetting(name, typed) }),
    });
  return <SettingRow label={label} description={description} value={show(value)} onPress={ask} />;
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const { theme, wrapLines } = useSettings();
  const change: typeof changeSettings = (settings) =>
    changeSettings(settings).catch(reportFailure('The setting could not be saved'));
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Page>
        <Card title="Appearance" icon={Palette} flush>
          <Segments
            label="Theme"
            options={themes}
            value={theme}
            onChange={(chosen) => change({ theme: chosen })}
          />
          <NumberRow
            name="fontSize"
            label="Editor font size"
            unit="Points"
            show={(size) => `${size} pt`}
          />
          <SwitchRow
            label="Wrap long lines"
            value={wrapLines}
            onChange={(chosen) => change({ wrapLines: chosen })}
          />
        </Card>
        <Card title="Queries" icon={Play} flush>
          <NumberRow
            name="rowLimit"
            label="Row limit"
            description='Rows shown before "Load more".'
            unit="Rows"
            show={formatCount}
          />
          <NumberRow
            name="timeoutSec"
            label="Query timeout"
            description="A statement that runs longer is cancelled."
            unit="Seconds"
            show={(seconds) => `${seconds} s`}
          />
        </Card>
        <Card title="History" icon={Clock} flush>
          <NumberRow
            name="historyDays"
            label="Keep history"
            description="Older entries go at the next launch. 0 keeps all."
            unit="Days"
            show={(days) => (days === 0 ? 'For ever' : formatCountOf(days, 'day'))}
          />
        </Card>
        <Card title="Your data" icon={Shield} flush>
          <SettingRow
            label="About"
            description="Privacy, warnings and licences."
            onPress={() => navigation.navigate('About')}
          />
          <SettingRow
            label="Delete all app data"
            tone="danger"
            onPress={async () =>
              (await askToEraseAll()) && navigation.navigate('Home', undefined, { pop: true })
            }
          />
        </Card>
      </Page>
    </Screen>
  );
}
