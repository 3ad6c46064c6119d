import { resolveLogo } from '../localLogo';

test('prefers a logo that is not uploaded yet to the synced one', () => {
  const localLogo = { photoId: 'new', url: null };
  expect(resolveLogo(localLogo, '/old.jpg')).toEqual(localLogo);
});

test('uses the logo that another device set after the upload', () => {
  expect(resolveLogo({ photoId: 'old', url: '/old.jpg' }, '/new.jpg')).toEqual({
    photoId: null,
    url: '/new.jpg',
  });
});

test('has no logo after another device removed it', () => {
  expect(resolveLogo({ photoId: 'old', url: '/old.jpg' }, null)).toBeNull();
});
