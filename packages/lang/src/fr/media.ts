export const media = {
  photo: 'Photo',
  photos: 'Photos',
  photoCount: { one: '{{count}} photo', other: '{{count}} photos' },
  photoNumber: 'Photo {{number}}',
  position: '{{number}} sur {{total}}',
  takePhoto: 'Prendre une photo',
  choosePhotos: 'Choisir des photos',
  chooseFromGallery: 'Choisir dans la galerie',
  dropHint: 'ou déposez-les ici',
  truncated: 'La limite est de {{limit}} photos : les autres n’ont pas été ajoutées.',
  unreadable: 'Ce fichier ne peut pas être ouvert comme photo. Choisissez-en un autre.',
  crop: {
    title: 'Recadrer la photo',
    numberedTitle: 'Recadrer la photo {{number}} sur {{total}}',
    hint: 'Faites glisser les coins pour recadrer, ou utilisez la photo telle quelle.',
    rotate: 'Pivoter',
    accept: 'Utiliser la photo',
    area: 'Zone de recadrage. Déplacez-la avec les flèches.',
    handle: 'Poignée de recadrage. Déplacez-la avec les flèches.',
    uploading: 'Envoi de la photo',
  },
  viewer: {
    imageLabel: '{{label}} : photo {{number}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    zoomHint: 'Pincez ou touchez deux fois pour zoomer',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    unavailable: 'Impossible de charger cette photo pour le moment.',
  },
  camera: {
    title: 'Appareil photo',
    shutter: 'Déclencheur',
    flashOn: 'Activer le flash',
    flashOff: 'Désactiver le flash',
  },
  problems: {
    cameraDenied: {
      title: 'L’accès à l’appareil photo est désactivé',
      message:
        'Rentlark n’utilise l’appareil photo que pour prendre des photos. Vous pouvez aussi en choisir dans votre galerie.',
    },
    cameraFailed: {
      title: 'L’appareil photo est indisponible',
      message: 'Vous pouvez choisir des photos dans votre galerie.',
    },
    galleryDenied: {
      title: 'L’accès aux photos est désactivé',
      message:
        'Pour ajouter des photos, autorisez Rentlark à accéder à vos photos ou à l’appareil photo dans les réglages du téléphone.',
    },
    galleryFailed: {
      title: 'Impossible d’ouvrir les photos',
      message: 'Choisissez des photos enregistrées sur ce téléphone.',
    },
  },
  openSettings: 'Ouvrir les réglages',
}
