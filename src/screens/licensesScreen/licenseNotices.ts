import type { TextCardProps } from '../../components/cards/TextCard';

const LIBRARY_COPYRIGHTS = [
  'React and React Native © Meta Platforms, Inc. and affiliates',
  'Expo © 650 Industries, Inc.',
  'Async Storage and NetInfo © Facebook, Inc.',
  'base64-arraybuffer © Niklas von Hertzen',
  'expo-iap © hyochan',
  'FlashList © Shopify Inc.',
  'Gesture Handler, Reanimated, Screens and Worklets © Software Mansion',
  'NativeWind © Mark Lawlor',
  'pinyin-pro © zh-lx',
  'React Navigation © React Navigation Contributors',
  'react-native-safe-area-context © Th3rd Wave',
  'react-native-svg © Horcrux',
  'react-native-toast-message © Calin Tamas',
  'react-native-vector-icons © Joel Arvidsson',
  'react-native-view-shot © Gaëtan Renaudeau',
  'TanStack Query © Tanner Linsley',
  'Zod © Colin McDonnell',
  'Zustand © Paul Henschel',
];

// The license requires this text to accompany the works above.
const MIT_LICENSE_TEXT = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];

export const LICENSE_NOTICES: TextCardProps[] = [
  {
    icon: 'color-palette',
    title: 'Illustrations and icons',
    body: 'Fluent Emoji © Microsoft Corporation\nIonicons © Ionic\n\nBoth under the MIT License.',
  },
  {
    icon: 'text',
    title: 'Fonts',
    body: 'Nunito © The Nunito Project Authors\nNoto Sans SC © Adobe\n\nBoth under the SIL Open Font License, Version 1.1.',
  },
  {
    icon: 'code-slash',
    title: 'Libraries',
    body: `${LIBRARY_COPYRIGHTS.join('\n')}\n\nAll under the MIT License.`,
  },
  { icon: 'document-text', title: 'MIT License', body: MIT_LICENSE_TEXT.join('\n\n') },
];
