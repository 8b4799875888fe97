import { findOutline, type Outline } from '../../domain/vision/findOutline';
import { modelInput } from '../../domain/vision/modelInput';
import type { Pixels } from '../../domain/vision/Pixels';
import { type Guess, readGuess } from '../../domain/vision/readGuess';
import type { GarmentModel } from '../../platform/GarmentModel';
import { loadModel } from '../../platform/model';

let model: Promise<GarmentModel> | undefined;

/** What the model makes of a photo. Null if it cannot load or run: the piece is then added without guesses. */
export async function studyPhoto(square: Pixels): Promise<{ guess: Guess; outline: Outline | null } | null> {
  try {
    const run = await (model ??= loadModel());
    const { mask, types, colours } = await run(modelInput(square));
    return { guess: readGuess(types, colours), outline: findOutline(mask) };
  } catch {
    return null;
  }
}
