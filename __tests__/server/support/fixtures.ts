import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const PNG_HEADERS = { 'content-type': 'image/png' };

export function createPng(background = 'grey') {
  return sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .png()
    .toBuffer();
}

export function createPhotoObject(mediaId) {
  return {
    id: randomUUID(),
    kind: 'image',
    x_mm: 0,
    y_mm: 0,
    w_mm: 40,
    h_mm: 30,
    rotation_deg: 0,
    flipX: false,
    flipY: false,
    locked: false,
    operation: 'engrave',
    invert: 'auto',
    bgRemoved: false,
    requiresPro: true,
    payload: {
      imageUri: `media/${mediaId}.png`,
      brightness: 0,
      contrast: 0,
      laserReady: false,
      crop: { shape: 'rectangle', left: 0, top: 0, width: 1, height: 1 },
    },
  };
}

export function createDesign(overrides = {}) {
  return {
    formatVersion: 1,
    id: randomUUID(),
    name: 'Coaster',
    laserModelId: 'T1_7W',
    laserPower_w: 7,
    materialId: 'wood',
    settingsOverrides: {},
    objects: [],
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    thumbnailUri: '',
    ...overrides,
  };
}

export function putDesign(user, design) {
  return user.put(`/designs/${design.id}`, design);
}

export async function savePhotoDesign(user, mediaId = randomUUID()) {
  const design = createDesign({ objects: [createPhotoObject(mediaId)] });
  await user.put(`/media/${mediaId}`, await createPng(), PNG_HEADERS);
  await putDesign(user, design);
  return { design, mediaId };
}
