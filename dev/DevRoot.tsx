import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppRoot } from '@/AppRoot';
import { useSettingsStore, type Settings } from '@/store/useSettingsStore';
import { createDevServices, type DevServices } from './createDevServices';
import { DevMenu } from './DevMenu';
import { loadScenario } from './loadScenario';
import { scenarios } from './scenarios';
import type { Scenario } from './scenarios/Scenario';

type Launch = { services: DevServices; route?: string; hasMenu: boolean };

/** Reads `?scenario=name&theme=light&language=ja&menu=off` from the URL that opened the app. */
async function createFirstLaunch(): Promise<Launch> {
  const url = await Linking.getInitialURL();
  const { scenario: name, menu, ...settings } = (url && Linking.parse(url).queryParams) || {};
  const hasMenu = menu !== 'off';
  if (name === undefined) return { services: createDevServices(), hasMenu };
  const scenario = scenarios.find((item) => item.name === name);
  if (!scenario) throw new Error(`scenario "${name}" is not in dev/scenarios`);
  const services = await loadScenario(scenario, {
    ...useSettingsStore.getInitialState(),
    ...(settings as Partial<Settings>),
  });
  return { services, route: scenario.route, hasMenu };
}

function RouteOpener({ route }: { route: string }): null {
  useEffect(() => {
    router.replace('/');
    if (route !== '/') router.push(route);
  }, [route]);
  return null;
}

export function DevRoot(): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>();
  useEffect(() => void createFirstLaunch().then(setLaunch), []);

  async function openScenario(scenario: Scenario): Promise<void> {
    setLaunch(undefined);
    const services = await loadScenario(scenario, useSettingsStore.getState());
    setLaunch({ services, route: scenario.route, hasMenu: true });
  }

  if (!launch) return null;
  return (
    <AppRoot services={launch.services}>
      {launch.route && <RouteOpener route={launch.route} />}
      {launch.hasMenu && <DevMenu services={launch.services} onOpenScenario={openScenario} />}
    </AppRoot>
  );
}
