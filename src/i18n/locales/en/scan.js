export const scan = {
  hint: 'Line up the barcode with the frame',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  camera: {
    allow: 'Allow camera access',
    asking: {
      title: 'Scan with your camera',
      message: 'Allow camera access to read barcodes. No picture is saved or sent.',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'The camera is only used to read barcodes, and no picture is saved. Allow access, or type the barcode.',
    },
    missing: {
      title: 'No back camera found',
      message: 'You can still compare prices: type the barcode or search by name.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. You can type the barcode meanwhile.',
    },
  },
  manualEntry: {
    title: 'Type barcode',
    message: 'Type all the digits under the bars.',
    field: 'Barcode number',
    submit: 'Check price',
    errors: {
      characters: 'A barcode has digits only.',
      length_one: 'A barcode has 8, 12 or 13 digits, and you typed 1.',
      length_other: 'A barcode has 8, 12 or 13 digits, and you typed {{count}}.',
      checkDigit: 'The check digit doesn’t match. One of the digits is probably wrong.',
    },
  },
  search: {
    title: 'Search',
    field: 'Product name or brand',
    addCustom: 'Add as my own item',
  },
  recent: {
    title: 'Recent scans',
    clear: 'Clear scans',
    emptyTitle: 'What are you looking for?',
    emptyMessage: 'Type a product or brand. Your recent scans will appear here too.',
  },
};
