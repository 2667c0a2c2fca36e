import type { Capture } from '../../src/domain/webRtc';

const WIDTH = 480;
const HEIGHT = 640;
const FRAME_INTERVAL_MS = 66;

const STREET_SHAPES = [
  ['#BFDBFE', 'M0 0h480v640H0z'],
  ['#94A3B8', 'M0 130h110v330H0zM380 90h100v370H380z'],
  ['#CBD5E1', 'M110 210h270v250H110z'],
  [
    '#F8FAFC',
    'M20 160h28v36H20zM64 160h28v36H64zM20 230h28v36H20zM64 230h28v36H64zM404 130h52v30h-52zM404 200h52v30h-52z',
  ],
  ['#64748B', 'M0 450h480v190H0z'],
];

const COURIER_SHAPES = [
  ['#047857', 'M80 640v-110q0-110 160-110t160 110v110z'],
  ['#F2C094', 'M210 380h60v50q-30 26-60 0z'],
  ['#F2C094', 'M240 205a88 96 0 1 0 1 0z'],
  ['#065F46', 'M150 268q0-92 90-92t90 92h34v16H150z'],
  ['#1E293B', 'M208 302a8 9 0 1 0 1 0zM272 302a8 9 0 1 0 1 0zM210 350q30 14 60 0q-30 36-60 0z'],
  ['#D6A05C', 'M140 500h200v140H140z'],
  ['#FDE68A', 'M222 500h36v140h-36z'],
];

function drawShapes(context: CanvasRenderingContext2D, shapes: string[][]): void {
  for (const [color = '', path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

function drawFrame(context: CanvasRenderingContext2D): void {
  const seconds = Date.now() / 1000;
  context.resetTransform();
  drawShapes(context, STREET_SHAPES);
  context.translate(Math.sin(seconds * 1.3) * 16, 6 + Math.sin(seconds * 2.6) * 5);
  drawShapes(context, COURIER_SHAPES);
}

/** A camera that shows a drawn courier. */
export async function openDrawnCamera(): Promise<Capture> {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  const timer = setInterval(() => context && drawFrame(context), FRAME_INTERVAL_MS);
  return { stream: canvas.captureStream(), close: () => clearInterval(timer) };
}

/** A microphone that hums a soft, pulsing note. */
export async function openToneMicrophone(): Promise<Capture> {
  const context = new AudioContext();
  const note = new OscillatorNode(context, { frequency: 220 + Math.random() * 220 });
  const pulse = new OscillatorNode(context, { frequency: 1.5 });
  const volume = new GainNode(context, { gain: 0.02 });
  const output = context.createMediaStreamDestination();
  pulse.connect(new GainNode(context, { gain: 0.02 })).connect(volume.gain);
  note.connect(volume).connect(output);
  note.start();
  pulse.start();
  return { stream: output.stream, close: () => context.close() };
}
