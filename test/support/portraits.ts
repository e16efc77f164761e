import { uploadMedia } from "@shelftrail/domain/api/media";
import { updateProfile } from "@shelftrail/domain/api/profile";
import sharp from "sharp";

const LOOKS = [
  { wall: "#dbe7f3", skin: "#c68b62", hair: "#2f1d14", shirt: "#b23a48" },
  { wall: "#f3e7d3", skin: "#8a5a3c", hair: "#15110e", shirt: "#2a7f62" },
  { wall: "#e3efe0", skin: "#edbf9b", hair: "#7a4a21", shirt: "#1f3759" },
];

const drawing = ({ wall, skin, hair, shirt }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="500" height="600" viewBox="0 0 100 120">
    <rect width="100" height="120" fill="${wall}"/>
    <ellipse cx="50" cy="54" rx="28" ry="36" fill="${hair}"/>
    <ellipse cx="50" cy="122" rx="44" ry="34" fill="${shirt}"/>
    <rect x="42" y="70" width="16" height="26" rx="8" fill="${skin}"/>
    <ellipse cx="50" cy="54" rx="20" ry="24" fill="${skin}"/>
    <path d="M42 52v2M58 52v2M43 65q7 6 14 0" stroke="${hair}" stroke-width="2.5" stroke-linecap="round" fill="none"/>
  </svg>`;

/** Has a user choose a drawn portrait as their photo. */
export async function choosePhoto(user, look = 0) {
  const picture = await sharp(Buffer.from(drawing(LOOKS[look % LOOKS.length])))
    .jpeg()
    .toBuffer();
  const file = await user.upload(uploadMedia, picture);
  await user.call(updateProfile, { body: { photoUrl: file.url } });
  return file;
}
