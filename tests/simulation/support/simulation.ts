import { ManualClock } from '../../../dev/fakes/manualClock';
import { registerCleanup } from '../../support/cleanup';
import { SimulatedComputer } from './simulatedComputer';
import { LATENCY_MS, SimulatedNetwork } from './simulatedNetwork';
import { SimulatedPhone } from './simulatedPhone';
import { SimulatedRelay } from './simulatedRelay';

/** Longer than any exchange without faults, and far shorter than any timeout. */
export const DELIVERY_TIME_MS = 50 * LATENCY_MS;

/** Real phones and companions with the production timeouts, in virtual time. */
export class Simulation {
  readonly clock = new ManualClock(Date.UTC(2027, 0, 1));
  readonly network = new SimulatedNetwork(this.clock);
  readonly relay = new SimulatedRelay(this.clock, this.network);
  readonly computers: SimulatedComputer[] = [];
  readonly phones: SimulatedPhone[] = [];

  addComputer({
    name = 'Workstation',
    storedState = undefined,
  } = {}): SimulatedComputer {
    const computer = new SimulatedComputer(
      this,
      `127.0.0.${this.computers.length + 2}`,
      name,
      storedState,
    );
    this.computers.push(computer);
    return computer;
  }

  async addPhone(sourcePhone?: SimulatedPhone): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(this, sourcePhone);
    this.phones.push(phone);
    await phone.launchApp();
    return phone;
  }

  deliverMessages(): Promise<void> {
    return this.clock.advanceTime(DELIVERY_TIME_MS);
  }

  async quitApps(): Promise<void> {
    await Promise.all(this.phones.map(phone => phone.quitApp()));
  }
}

/** Returns one computer and one running phone that are not paired. */
export async function startSimulation() {
  const simulation = new Simulation();
  registerCleanup(() => simulation.quitApps());
  const { clock, network, relay } = simulation;
  return {
    simulation,
    clock,
    network,
    relay,
    computer: simulation.addComputer(),
    phone: await simulation.addPhone(),
  };
}

/** In Cloud mode the computer is on another network. */
export async function startPairedSimulation(mode = 'wifi') {
  const context = await startSimulation();
  if (mode === 'cloud') {
    context.computer.leaveLocalNetwork();
  }
  await context.phone.pairWithComputer(context.computer, mode);
  return context;
}

/** Resolves the computer's outcome of a new request that the owner approves if it appears. */
export async function attemptUnlock(
  computer: SimulatedComputer,
  phone: SimulatedPhone,
) {
  const unlock = await computer.deliverRequest();
  if (phone.shownRequest) {
    await phone.approveShownRequest();
  }
  return unlock.result?.outcome;
}
