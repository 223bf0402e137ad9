/** Whether the server lists `permission` among the user's permissions in `project`. */
export const hasPermission = (project, permission) => project.permissions.includes(permission);
