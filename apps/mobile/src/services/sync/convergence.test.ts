import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { buildItem } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import {
  createAxiosAdapter,
  type FakeOutcome,
  type FakeRequest,
} from '../../../testing/fake-transport';
import type { SimulatedPhone } from '../../../testing/simulated-phone';

const STEP_COUNT = 300;
const MAX_LATENCY_MS = 400;
const RECOVERY_DURATION_MS = 300_000;
const sharedEggs = buildItem({ name: 'Eggs', quantity: 1000 });

function loadPhone(): Promise<SimulatedPhone> {
  return new Promise((resolve) => {
    jest.isolateModules(() => {
      resolve(
        jest.requireActual<{ simulatedPhone: SimulatedPhone }>('../../../testing/simulated-phone')
          .simulatedPhone,
      );
    });
  });
}

/** Three phones make random edits over a network that delays, drops and loses at random. */
class Simulation {
  readonly server = new FakeServer({ items: [sharedEggs] });
  readonly expectedNames = new Set([sharedEggs.name]);
  expectedEggCount = sharedEggs.quantity;

  private readonly offlinePhones = new Set<SimulatedPhone>();
  private readonly generator;
  private lostResponsePercent = 15;

  constructor(
    readonly phones: SimulatedPhone[],
    seed: number,
  ) {
    this.generator = xoroshiro128plus(seed);
  }

  async runUntilSettled() {
    Object.assign(globalThis, { WebSocket: jest.fn(() => this.server.openSocket()) });
    for (const phone of this.phones) {
      await phone.installApp(createAxiosAdapter((request) => this.deliverRequest(phone, request)));
      await phone.launchApp();
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const phone = this.pickElement(this.phones);
      if (phone) await this.pickElement(this.listActions(phone, stepIndex))?.();
      await jest.advanceTimersByTimeAsync(this.pickInteger(MAX_LATENCY_MS));
    }
    this.offlinePhones.clear();
    this.lostResponsePercent = 0;
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);
  }

  private listActions(phone: SimulatedPhone, stepIndex: number): (() => unknown)[] {
    const eggs = phone.listItems().find(({ id }) => id === sharedEggs.id);
    const item = this.pickElement(phone.listItems().filter(({ id }) => id !== sharedEggs.id));
    const addItem = () => {
      this.expectedNames.add(`Item ${stepIndex}`);
      phone.addItems([{ name: `Item ${stepIndex}`, category_id: 'other', location: 'fridge' }]);
    };
    const editItem = () => item && phone.updateItems([item], { note: `Step ${stepIndex}` });
    const deleteItem = () => {
      if (!item) return;
      this.expectedNames.delete(item.name);
      phone.deleteItem(item);
    };
    const consumeEgg = () => {
      if (!eggs) return;
      this.expectedEggCount -= 1;
      phone.updateItemPortion(eggs, 1, { status: 'used' });
    };
    const toggleConnection = () => {
      if (!this.offlinePhones.delete(phone)) this.offlinePhones.add(phone);
      this.server.closeSockets();
    };
    const restartApp = () => {
      phone.terminateApp();
      return phone.launchApp();
    };
    return [
      addItem,
      addItem,
      editItem,
      editItem,
      deleteItem,
      consumeEgg,
      consumeEgg,
      toggleConnection,
      restartApp,
    ];
  }

  private async deliverRequest(phone: SimulatedPhone, request: FakeRequest): Promise<FakeOutcome> {
    if (this.offlinePhones.has(phone)) return 'networkError';
    const outcome = await this.server.handleRequest(request);
    await new Promise((resolve) => setTimeout(resolve, this.pickInteger(MAX_LATENCY_MS)));
    return this.pickInteger(100) < this.lostResponsePercent ? 'networkError' : outcome;
  }

  private pickInteger(exclusiveMax: number): number {
    return unsafeUniformIntDistribution(0, exclusiveMax - 1, this.generator);
  }

  private pickElement<Element>(elements: Element[]): Element | undefined {
    return elements.length > 0 ? elements[this.pickInteger(elements.length)] : undefined;
  }
}

describe.each([1, 2, 3, 4, 5])('three phones with seed %i', (seed) => {
  let simulation: Simulation;
  const listServerItems = () =>
    simulation.server.store.items.filter((item) => item.status === 'active');

  beforeAll(async () => {
    jest.useFakeTimers();
    simulation = new Simulation([await loadPhone(), await loadPhone(), await loadPhone()], seed);
    await simulation.runUntilSettled();
  });

  afterAll(() => {
    for (const phone of simulation.phones) phone.terminateApp();
  });

  test("converge on the server's list", () => {
    for (const phone of simulation.phones) {
      expect(new Set(phone.listItems())).toEqual(new Set(listServerItems()));
    }
  });

  test('lose no create or delete', () => {
    const storedNames = listServerItems().map(({ name }) => name);

    expect(storedNames.sort()).toEqual([...simulation.expectedNames].sort());
  });

  test('apply each relative write exactly once', () => {
    const storedEggs = listServerItems().find(({ id }) => id === sharedEggs.id);

    expect(storedEggs?.quantity).toBe(simulation.expectedEggCount);
  });
});
