import account from './account.json';
import ai from './ai.json';
import art from './art.json';
import artPieces from './artPieces.json';
import burn from './burn.json';
import common from './common.json';
import designs from './designs.json';
import editor from './editor.json';
import home from './home.json';
import laser from './laser.json';
import materials from './materials.json';
import photo from './photo.json';
import reminder from './reminder.json';
import svgImport from './svgImport.json';
import accountErrors from './errors/account.json';
import artworkErrors from './errors/artwork.json';
import commonErrors from './errors/common.json';
import editorErrors from './errors/editor.json';
import jobErrors from './errors/job.json';
import laserErrors from './errors/laser.json';
import photoErrors from './errors/photo.json';

export const en = {
  account,
  ai,
  art,
  artPieces,
  burn,
  common,
  designs,
  editor,
  home,
  laser,
  materials,
  photo,
  reminder,
  svgImport,
  /** Keyed by `AppError.code`. */
  errors: {
    ...accountErrors,
    ...artworkErrors,
    ...commonErrors,
    ...editorErrors,
    ...jobErrors,
    ...laserErrors,
    ...photoErrors,
  },
};
