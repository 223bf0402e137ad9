const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/**
 * Resolves to Skia as WebAssembly, with premultiplied raster surfaces like a phone's. CanvasKit's default surface is
 * not premultiplied, which makes Skia draw with other, several times slower code.
 */
exports.loadCanvasKit = async () => {
  const canvasKit = await initializeCanvasKit();
  const { AlphaType, ColorSpace, ColorType } = canvasKit;

  function makeSurface(width, height) {
    const pixels = canvasKit.Malloc(Uint8Array, width * height * 4);
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul, colorSpace: ColorSpace.SRGB };
    const surface = canvasKit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * 4);
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
    return surface;
  }

  return Object.assign(canvasKit, { MakeSurface: makeSurface });
};
