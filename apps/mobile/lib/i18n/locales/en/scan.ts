export default {
  title: 'Scan card',
  privacyNote: 'The text is read on this phone.',
  source: {
    heading: 'Add someone from their card',
    hint: 'Lay the card flat in good light. You check every detail before it is saved.',
    camera: 'Take photo',
    library: 'Choose from library',
    failed: {
      camera: 'The camera couldn’t be opened. Try again, or choose a photo.',
      library: 'That photo couldn’t be opened. Try another one.',
    },
  },
  denied: {
    title: 'Wellmet can’t use the camera',
    message: 'Allow the camera in Settings to photograph a card, or choose a photo from your library.',
  },
  crop: {
    title: 'Crop the card',
    photo: 'Your photo, with a frame for the card. To read all of it without dragging, choose “Whole photo”.',
    rotate: 'Rotate',
    rotationFailed: 'The photo couldn’t be rotated.',
    selectAll: 'Whole photo',
    retake: { camera: 'Retake', library: 'Other photo' },
    read: 'Read card',
    retry: 'Try again',
    reading: 'Reading…',
    noText: 'No text found. Adjust the frame or rotate the photo.',
    failed: 'The card couldn’t be read.',
    enterManually: 'Enter manually',
  },
  form: {
    title: 'Check the details',
    linesHint: 'Also on the card. Tap a line to use it.',
    showAllLines: 'Show all',
    assignLine: 'Use “{{line}}” as',
    lineUsed: '“{{line}}” filled in',
  },
} as const;
