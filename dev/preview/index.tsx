import { AppRegistry, TextInput } from 'react-native';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { applyFontScale } from './fontScale';
import { supportSvgMatrixProp } from './svgMatrixProp';

// bottom-sheet calls this when an input loses focus; react-native-web has only the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

supportSvgMatrixProp();
if (window.previewOptions?.fontScale) {
  applyFontScale(window.previewOptions.fontScale);
}

const services = createPreviewServices(window.previewOptions);

AppRegistry.registerComponent('Emberfly', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Emberfly', {
  rootTag: document.getElementById('root'),
});
