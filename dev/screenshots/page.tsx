import type { Root } from 'react-dom/client';
import { AppRoot } from '../../src/components/app/AppRoot';
import { renderRoot } from '../web/renderRoot';
import { SCENARIOS } from './scenarios';
import { createScreenFixture } from './screenFixture';

let root: Root | undefined;

window.renderScenario = name => {
  const scenario = SCENARIOS.find(candidate => candidate.name === name);
  if (!scenario) {
    throw new Error(`No scenario has the name "${name}"`);
  }
  const fixture = createScreenFixture(scenario.prepareState);
  const { services, store, i18n } = fixture;
  services.phone.languageTags = [navigator.language];
  services.phone.is24HourClock = navigator.language === 'de';
  scenario.beforeRender?.(fixture);

  root?.unmount();
  root = renderRoot(<AppRoot services={services} store={store} i18n={i18n} />);
  window.finishScenario = () => scenario.afterInteraction?.(fixture);
};
