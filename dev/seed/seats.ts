import type {ServerDependencies} from '../../functions/src/core/dependencies';

export async function seedSeats(_dependencies: ServerDependencies): Promise<void> {}
