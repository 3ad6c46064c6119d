export interface BookingSelection {
  postId?: string;
  serviceId?: string;
}

function appendQuery(path: string, parameters: Record<string, string | undefined>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value) query.set(name, value);
  }
  return query.size > 0 ? `${path}?${query}` : path;
}

export function getPortfolioPath(handle: string): string {
  return `/@${handle}`;
}

export function getGalleryPath(handle: string, tag?: string): string {
  return appendQuery(`/@${handle}/posts`, { tag });
}

export function getPostPath(handle: string, postId: string): string {
  return `/@${handle}/posts/${postId}`;
}

export function getServiceListPath(handle: string, postId?: string): string {
  return appendQuery(`/@${handle}/services`, { postId });
}

export function getBookingPath(handle: string, selection: BookingSelection = {}): string {
  return appendQuery(`/@${handle}/book`, { ...selection });
}

export function getSubmissionPath(handle: string): string {
  return `/public/${handle}/requests`;
}

/** The request's id is a random UUID that only the visitor and the stylist know. */
export function getStatusPath(handle: string, requestId: string): string {
  return `/@${handle}/requests/${requestId}`;
}

export function getCalendarFilePath(handle: string, requestId: string): string {
  return `${getStatusPath(handle, requestId)}/appointment.ics`;
}
