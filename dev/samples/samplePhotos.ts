interface SamplePhoto {
  label: string;
  url: string;
}

export const SAMPLE_PHOTOS: SamplePhoto[] = [
  { label: 'Sign', url: new URL('./photos/sign.jpg', import.meta.url).href },
  { label: 'Menu', url: new URL('./photos/menu-horizontal.jpg', import.meta.url).href },
  { label: 'Vertical menu', url: new URL('./photos/menu-vertical.jpg', import.meta.url).href },
  { label: 'Book page', url: new URL('./photos/book-page.jpg', import.meta.url).href },
  { label: 'Manga page', url: new URL('./photos/manga-page.jpg', import.meta.url).href },
  { label: 'EXIF-rotated', url: new URL('./photos/exif-rotated.jpg', import.meta.url).href },
  { label: 'Blank', url: new URL('./photos/blank.jpg', import.meta.url).href },
  { label: 'Corrupt file', url: new URL('./photos/corrupt.jpg', import.meta.url).href },
];
