import wasmAddress from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import loaderAddress from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import { type GarmentModel, garmentModelOf } from './GarmentModel';

export async function loadModel(): Promise<GarmentModel> {
  const { env, InferenceSession, Tensor } = await import('onnxruntime-web/wasm');
  env.wasm.wasmPaths = { wasm: wasmAddress, mjs: loaderAddress };
  const session = await InferenceSession.create(new URL('../../assets/model/garments.onnx', import.meta.url).href);
  return garmentModelOf(session, Tensor);
}
