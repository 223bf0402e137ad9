// Adds infinite scrolling and the lightbox. Without it, the page's links still open every photo and page.

const PREFETCH_MARGIN = "1200px";
const MIN_SWIPE_DISTANCE_PX = 60;

const days = document.querySelector("#days");
const nextPageLink = document.querySelector("#next-page");
const lightbox = document.querySelector("#lightbox");
const lightboxContent = document.querySelector("#lightbox-content");
const previousButton = document.querySelector("#previous-photo");
const nextButton = document.querySelector("#next-photo");
// A live collection, which grows as pages are appended.
const photoLinks = days.getElementsByClassName("photo");
const pageEndObserver = new IntersectionObserver(([entry]) => entry.isIntersecting && loadNextPage(), {
  rootMargin: PREFETCH_MARGIN,
});

let pageRequest = null;
let photoIndex = 0;
let touchStart = null;

const hasNextPage = () => Boolean(nextPageLink?.isConnected);

async function appendNextPage() {
  const response = await fetch(nextPageLink.href);
  if (!response.ok) throw new Error(`gallery page request failed: status=${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const section of page.querySelectorAll("#days > section")) {
    const lastSection = days.lastElementChild;
    if (lastSection.dataset.date !== section.dataset.date) days.append(section);
    else lastSection.querySelector(".grid").append(...section.querySelector(".grid").children);
  }

  pageEndObserver.disconnect();
  const followingLink = page.querySelector("#next-page");
  if (followingLink) {
    nextPageLink.href = followingLink.href;
    pageEndObserver.observe(nextPageLink);
  } else {
    nextPageLink.remove();
  }
}

/** After a failure, the link to the next page stays for the visitor to follow. */
function loadNextPage() {
  pageRequest ??= appendNextPage()
    .catch(console.error)
    .finally(() => (pageRequest = null));
  return pageRequest;
}

async function showPhoto(index) {
  if (index >= photoLinks.length && hasNextPage()) await loadNextPage();
  if (!photoLinks[index]) return;
  photoIndex = index;
  lightboxContent.replaceChildren(photoLinks[index].nextElementSibling.content.cloneNode(true));
  previousButton.setAttribute("aria-disabled", index === 0);
  nextButton.setAttribute("aria-disabled", index === photoLinks.length - 1 && !hasNextPage());
}

function handlePhotoClick(event) {
  const link = event.target.closest(".photo");
  if (!link || event.metaKey || event.ctrlKey) return;
  event.preventDefault();
  showPhoto([...photoLinks].indexOf(link));
  lightbox.showModal();
}

function handleImageError({ target: image }) {
  image.remove();
  lightboxContent.querySelector(".image-error").hidden = false;
}

function handleKeyDown({ key }) {
  if (!lightbox.open) return;
  if (key === "ArrowLeft") showPhoto(photoIndex - 1);
  if (key === "ArrowRight") showPhoto(photoIndex + 1);
}

function handleTouchStart({ touches }) {
  const isZooming = touches.length > 1 || window.visualViewport.scale > 1;
  touchStart = isZooming ? null : { x: touches[0].clientX, y: touches[0].clientY };
}

function handleTouchEnd({ changedTouches: [touch] }) {
  if (!touchStart) return;
  const distanceX = touch.clientX - touchStart.x;
  const minDistance = Math.max(MIN_SWIPE_DISTANCE_PX, Math.abs(touch.clientY - touchStart.y));
  if (Math.abs(distanceX) > minDistance) showPhoto(photoIndex - Math.sign(distanceX));
}

days.addEventListener("click", handlePhotoClick);
document.addEventListener("keydown", handleKeyDown);
lightboxContent.addEventListener("error", handleImageError, { capture: true });
lightbox.addEventListener("touchstart", handleTouchStart, { passive: true });
lightbox.addEventListener("touchend", handleTouchEnd);
lightbox.addEventListener("close", () => photoLinks[photoIndex].focus());
previousButton.addEventListener("click", () => showPhoto(photoIndex - 1));
nextButton.addEventListener("click", () => showPhoto(photoIndex + 1));
document.querySelector("#close-lightbox").addEventListener("click", () => lightbox.close());
if (hasNextPage()) pageEndObserver.observe(nextPageLink);
