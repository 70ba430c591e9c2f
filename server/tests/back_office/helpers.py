from django.core.files.uploadedfile import SimpleUploadedFile

from dev.factories.media import IMAGE_DIRECTORY

PASSWORD = "a long enough password"
UNIT_VALUES = {
    "code": "A-101",
    "bedrooms": 1,
    "area_sqft": 780,
    "annual_rent": "70,000.01",
    "max_instalments": 4,
    "available_from_date": "2027-01-11",
}


def read_photo(image_name):
    path = IMAGE_DIRECTORY / f"{image_name}.jpg"
    return SimpleUploadedFile(path.name, path.read_bytes())


def get_form_errors(response):
    context = response.context
    form = context["adminform"].form if "adminform" in context else context["form"]
    return {field: errors[0] for field, errors in form.errors.items()}


def get_rows(response):
    return list(response.context["cl"].result_list)
