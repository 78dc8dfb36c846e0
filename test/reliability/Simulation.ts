import { createMemoryTransport } from '../fakes/transfer/createMemoryTransport';
import { type Channel, deliverAfterLatency } from '../fakes/transfer/MemoryLink';
import { startTestPhone } from '../fakes/transfer/startTestPhone';
import type { TransferFixture } from '../fakes/transfer/TransferFixture';
import {
  corruptPhoneMessage,
  corruptWatchMessage,
  createFaultyChannel,
  type FaultRates,
} from './faultyChannel';
import { ProcessFileStore } from './ProcessFileStore';

/** Without a limit, a high interruption rate would restart an unfinished transfer forever. */
const MAX_INTERRUPTION_COUNT = 6;
const MAX_DOWNTIME_MS = 3_000;

/** Injects faults into a fixture. Every message and every file change is a possible interruption. */
export class Simulation {
  areFaultsEnabled = false;
  readonly interruptions: ('disconnect' | 'phoneRestart' | 'watchRestart')[] = [];

  private phoneFiles: ProcessFileStore | undefined;
  private watchFiles: ProcessFileStore | undefined;
  private isInterrupted = false;

  constructor(
    private readonly fixture: TransferFixture,
    private readonly rates: FaultRates & { interruption: number },
    private readonly getRandom: () => number,
  ) {}

  async startSimulation() {
    const { phone, watch } = this.fixture;
    watch.linkOptions.toWatch = this.createChannel(corruptPhoneMessage);
    watch.linkOptions.toPhone = this.createChannel(corruptWatchMessage);
    phone.stopTransferSystem();
    await phone.database.flushChanges();
    await this.launchReader();
    await this.launchPhone();
  }

  private createChannel<Message>(
    corruptMessage: (message: Message, fraction: number) => Message,
  ): Channel<Message> {
    const faultyChannel = createFaultyChannel(this.rates, this.getRandom, corruptMessage);
    return (message, deliver) => {
      this.handleStep();
      const channel = this.areFaultsEnabled ? faultyChannel : deliverAfterLatency;
      channel(message, deliver);
    };
  }

  private handleStep() {
    if (!this.areFaultsEnabled || this.isInterrupted) return;
    if (this.interruptions.length === MAX_INTERRUPTION_COUNT) return;
    if (this.getRandom() >= this.rates.interruption) return;

    this.isInterrupted = true;
    const kindFraction = this.getRandom();
    if (kindFraction < 0.4 && this.phoneFiles) {
      this.interruptions.push('phoneRestart');
      this.phoneFiles.isTerminated = true;
      this.fixture.phone.stopTransferSystem();
    } else if (kindFraction < 0.8 && this.watchFiles) {
      this.interruptions.push('watchRestart');
      this.watchFiles.isTerminated = true;
    } else {
      this.interruptions.push('disconnect');
    }
    this.fixture.watch.disconnectWatch();
    setTimeout(() => void this.endInterruption(), this.getRandom() * MAX_DOWNTIME_MS);
  }

  private async endInterruption() {
    if (this.phoneFiles?.isTerminated) await this.launchPhone();
    if (this.watchFiles?.isTerminated) await this.launchReader();
    this.isInterrupted = false;
    this.fixture.watch.connectWatch();
  }

  private async launchPhone() {
    const { phone, watch } = this.fixture;
    this.phoneFiles = new ProcessFileStore(phone.fileStore.files, () => this.handleStep());
    const transports = [createMemoryTransport('fitness', watch)];
    this.fixture.phone = await startTestPhone(transports, this.phoneFiles);
  }

  private async launchReader() {
    const { watch } = this.fixture;
    this.watchFiles = new ProcessFileStore(watch.fileStore.files, () => this.handleStep());
    await watch.restartReader(this.watchFiles);
  }
}
