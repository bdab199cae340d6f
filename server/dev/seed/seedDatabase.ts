import type { Dependencies } from '../../src/dependencies.ts';

export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
