// Mocks of libraries whose native side measures or draws, which Jest cannot do.
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock has no footer, and the footer holds "Add to list".
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: ({ children, footerComponent: Footer }) => (
    <>
      {children}
      {Footer && <Footer />}
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));
