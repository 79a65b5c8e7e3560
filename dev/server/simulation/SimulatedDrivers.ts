import type {ServerDependencies} from '../../../functions/src/core/dependencies';

export class SimulatedDrivers {
  isRunning = false;

  constructor(readonly dependencies: ServerDependencies) {}

  async start(): Promise<void> {
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }
}
