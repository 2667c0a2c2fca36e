import sharp from 'sharp';
import { createUpload, type ApiDevice } from '../apiDevice';

function renderPicture(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const drawParcel = () =>
  renderPicture(
    800,
    600,
    `<path fill="#E7E5E4" d="M0 0h800v600H0z"/><path fill="#A8A29E" d="M0 440h800v160H0z"/>
     <path fill="#D6A05C" d="M190 220h340v270H190z"/><path fill="#B9823F" d="M530 220l90-70v270l-90 70z"/>
     <path fill="#E8BC7F" d="M190 220l90-70h340l-90 70z"/><path fill="#FDE68A" d="M335 300v-80l90-70h50l-90 70v80z"/>
     <path fill="#FFFFFF" d="M220 370h150v90H220z"/><path stroke="#1E293B" stroke-width="44" stroke-dasharray="4 5 9 4 3 6" d="M234 415h122"/>`,
  );

export async function uploadPicture(device: ApiDevice, picture: Promise<Buffer>): Promise<string> {
  return (await device.api.uploadAttachment({}, { file: createUpload(await picture) })).id;
}

export const drawCeilingStain = () =>
  renderPicture(
    800,
    600,
    `<path fill="#F5F5F4" d="M0 0h800v600H0z"/><path fill="#D6D3D1" d="M0 600V430l400-110 400 130v150z"/>
     <path fill="#E7D3A8" stroke="#B9935A" stroke-width="7" d="M250 250q-30-110 110-120t190 70q40 90-70 110t-230-60z"/>
     <path fill="#60A5FA" d="M400 330q34 60 0 66-34-6 0-66z"/>`,
  );

export const drawAd = (name: string, offer: string, [dark, light]: string[]) =>
  renderPicture(
    1200,
    400,
    `<path fill="${light}" d="M0 0h1200v400H0z"/><circle fill="${dark}" opacity=".14" cx="1030" cy="250" r="270"/>
     <path fill="#FFFFFF" d="M890 210h240v190H890z"/><path fill="${dark}" d="M1040 290h60v110h-60zM915 290h100v64H915z"/>
     <path fill="${dark}" d="M895 140h230l35 80a30 30 0 0 1-60 0 30 30 0 0 1-60 0 30 30 0 0 1-60 0 30 30 0 0 1-60 0 30 30 0 0 1-60 0z"/>
     <text x="70" y="185" font-size="96" font-weight="bold" fill="${dark}">${name}</text>
     <text x="74" y="285" font-size="52" fill="#1E293B">${offer}</text>`,
  );
