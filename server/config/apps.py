from django.contrib.admin import apps


class AdminConfig(apps.AdminConfig):
    default_site = "common.admin_site.AdminSite"
