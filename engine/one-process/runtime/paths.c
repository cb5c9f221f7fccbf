/* Calls that take a path, against each process's own working directory and umask. */
#include "internal.h"
#include <dirent.h>
#include <stdarg.h>
#include <sys/stat.h>
#include <utime.h>

static PER_PROCESS mode_t creation_mask = 077;

/* The buffer holds two paths, so a result that was cut is one that the kernel refuses. */
static const char *resolve(const char *path, char *buffer) {
  if (path[0] == '/' || !path[0]) return path;
  snprintf(buffer, 2 * PATH_MAX, "%s/%s", rt_current->directory, path);
  return buffer;
}
#define FULL(path) resolve(path, __builtin_alloca(2 * PATH_MAX))

int op_open(const char *path, int flags, ...) {
  va_list arguments;
  va_start(arguments, flags);
  int mode = flags & O_CREAT ? va_arg(arguments, int) : 0;
  va_end(arguments);
  return rt_own(open(FULL(path), flags, mode & ~creation_mask), flags & O_CLOEXEC);
}

static void close_stream(void *stream) { fclose(stream); }
static void close_directory(void *directory) { closedir(directory); }

FILE *rt_hold_stream(FILE *stream) { return rt_hold(stream, close_stream); }

FILE *op_fopen(const char *path, const char *mode) {
  if (rt_is_memory_file(path)) return rt_hold_stream(rt_open_memory_file(path, mode));
  return rt_hold_stream(fopen(FULL(path), mode));
}

int op_unlink(const char *path) { return rt_is_memory_file(path) ? rt_remove_memory_file(path) : unlink(FULL(path)); }

int op_rename(const char *from, const char *to) {
  return rt_is_memory_file(from) ? rt_rename_memory_file(from, to) : rename(FULL(from), FULL(to));
}

int op_fclose(FILE *stream) { return rt_let_go(stream) ? fclose(stream) : FAIL(EBADF); }
DIR *op_opendir(const char *path) { return rt_hold(opendir(FULL(path)), close_directory); }
int op_closedir(DIR *directory) { return rt_let_go(directory) ? closedir(directory) : FAIL(EBADF); }
int op_stat(const char *path, struct stat *status) { return stat(FULL(path), status); }
int op_lstat(const char *path, struct stat *status) { return lstat(FULL(path), status); }
int op_access(const char *path, int mode) { return access(FULL(path), mode); }
int op_mkdir(const char *path, mode_t mode) { return mkdir(FULL(path), mode & ~creation_mask); }
int op_rmdir(const char *path) { return rmdir(FULL(path)); }
int op_remove(const char *path) { return remove(FULL(path)); }
int op_symlink(const char *target, const char *path) { return symlink(target, FULL(path)); }
ssize_t op_readlink(const char *path, char *target, size_t size) { return readlink(FULL(path), target, size); }
int op_chmod(const char *path, mode_t mode) { return chmod(FULL(path), mode); }
int op_chown(const char *path, uid_t user, gid_t group) { return chown(FULL(path), user, group); }
int op_truncate(const char *path, off_t length) { return truncate(FULL(path), length); }
int op_utime(const char *path, const struct utimbuf *times) { return utime(FULL(path), times); }

mode_t op_umask(mode_t mask) {
  mode_t previous = creation_mask;
  creation_mask = mask;
  return previous;
}

char *op_realpath(const char *path, char *result) {
  char found[PATH_MAX];
  if (!realpath(FULL(path), found)) return NULL;
  return result ? strcpy(result, found) : op_strdup(found);
}

int op_chdir(const char *path) { return op_realpath(path, rt_current->directory) ? 0 : -1; }

char *op_getcwd(char *buffer, size_t size) {
  if (strlen(rt_current->directory) < size) return strcpy(buffer, rt_current->directory);
  errno = ERANGE;
  return NULL;
}
