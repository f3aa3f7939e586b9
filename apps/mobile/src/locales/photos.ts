import { defineTexts } from './define-texts';

export const photos = defineTexts({
  en: {
    title: 'Choose a photo',
    camera: 'Take a photo',
    gallery: 'Choose from gallery',
    cameraDenied: 'Kievit may not use the camera, so only your gallery is offered.',
  },
  nl: {
    title: 'Foto kiezen',
    camera: 'Maak een foto',
    gallery: 'Kies uit je galerij',
    cameraDenied: 'Kievit mag de camera niet gebruiken, dus je kunt alleen uit je galerij kiezen.',
  },
});
