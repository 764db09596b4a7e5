import sharp, { type Sharp } from 'sharp';

/** SVG elements and the size of their coordinate system. */
export interface Drawing {
  width: number;
  height: number;
  content: string;
}

/** `scale` is the number of pixels per drawing unit. */
export function rasterizeDrawing({ width, height, content }: Drawing, scale: number): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${width * scale}" height="${height * scale}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
}
