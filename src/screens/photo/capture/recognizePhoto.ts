import { buildTextBlocks } from '../../../../engine/layout/buildTextBlocks';
import type { TextBlock } from '../../../../engine/layout/types';
import { containsJapanese } from '../../../../engine/text/script';
import type { Token } from '../../../../engine/token';
import type { ImageRegion } from '../../../services/photos';
import type { PhotoImage, Recognition } from '../../../services/recognizer';
import type { Services } from '../../../services/services';
import { getFullRegion, isSameRegion, rotateRegion } from '../geometry/cropRegion';

export type CaptureServices = Pick<Services, 'analyzer' | 'photos' | 'recognizer'>;

/** The uncropped photo is kept so that a later crop can choose another part of it. */
export interface Crop {
  fullImage: PhotoImage;
  region: ImageRegion;
}

export type RecognitionRequest = { kind: 'open'; uri: string } | { kind: 'crop' | 'rotate'; crop: Crop };

export interface AnalyzedBlock extends TextBlock {
  tokens: readonly Token[];
}

export interface RecognizedPhoto {
  /** The pixels of `crop`, and the coordinate system of the blocks' outlines. */
  image: PhotoImage;
  crop: Crop;
  /** In reading order. Empty when the photo has no Japanese text. */
  blocks: readonly AnalyzedBlock[];
  supportsVerticalText: boolean;
}

interface RecognitionObserver {
  /** Receives every temporary image, including those of a request that later fails. */
  onImageCreated(uri: string): void;
  onReadStarted(uri: string): void;
}

async function analyzeBlocks(
  { analyzer }: CaptureServices,
  { image, lines }: Recognition,
): Promise<AnalyzedBlock[]> {
  const scoreText = await analyzer.loadTextScorer();
  const blocks = buildTextBlocks({ width: image.width, height: image.height, lines }, scoreText);
  if (!blocks.some(block => containsJapanese(block.text))) {
    return [];
  }
  return Promise.all(blocks.map(async block => ({ ...block, tokens: await analyzer.analyze(block.text) })));
}

export async function recognizePhoto(
  services: CaptureServices,
  request: RecognitionRequest,
  observer: RecognitionObserver,
): Promise<RecognizedPhoto> {
  async function rotateCrop({ fullImage, region }: Crop): Promise<Crop> {
    const uri = await services.photos.rotateImage(fullImage.uri);
    observer.onImageCreated(uri);
    return {
      fullImage: { uri, width: fullImage.height, height: fullImage.width },
      region: rotateRegion(region, fullImage),
    };
  }

  async function renderCrop({ fullImage, region }: Crop): Promise<string> {
    if (isSameRegion(region, getFullRegion(fullImage))) {
      return fullImage.uri;
    }
    const uri = await services.photos.cropImage(fullImage.uri, region);
    observer.onImageCreated(uri);
    return uri;
  }

  async function readImage(uri: string): Promise<Omit<RecognizedPhoto, 'crop'>> {
    observer.onReadStarted(uri);
    const recognition = await services.recognizer.read(uri);
    const { image, supportsVerticalText } = recognition;
    observer.onImageCreated(image.uri);
    return { image, supportsVerticalText, blocks: await analyzeBlocks(services, recognition) };
  }

  if (request.kind === 'open') {
    const photo = await readImage(request.uri);
    return { ...photo, crop: { fullImage: photo.image, region: getFullRegion(photo.image) } };
  }
  const crop = request.kind === 'rotate' ? await rotateCrop(request.crop) : request.crop;
  const photo = await readImage(await renderCrop(crop));
  return { ...photo, crop };
}
